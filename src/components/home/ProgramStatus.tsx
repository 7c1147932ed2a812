import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProgram } from '../../hooks/programs/useCurrentProgram';
import { useTodayWorkout } from '../../hooks/programs/useTodayWorkout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { HeroCard } from '../programs/HeroCard';
import { RestAdvice } from './RestAdvice';
import { TodayWorkoutCard } from './TodayWorkoutCard';

/** The next program day, the finished program, or the prompt to choose one. */
export function ProgramStatus(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const todayWorkout = useTodayWorkout();
  const current = useCurrentProgram();

  if (todayWorkout) {
    const { status } = todayWorkout;
    return (
      <>
        {status !== 'due' && <RestAdvice status={status} />}
        <TodayWorkoutCard {...todayWorkout} />
      </>
    );
  }

  if (current)
    return (
      <HeroCard
        overline={t('programs:progress.finished')}
        title={t(`programs:catalogue.${current.program.id}.title`)}
        exerciseId={current.program.coverExerciseId}
        color="success"
        details={<AppText color="textSecondary">{t('home:finished.message')}</AppText>}
      >
        <Button
          label={t('home:finished.chooseNext')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Programs' })}
        />
      </HeroCard>
    );

  return (
    <HeroCard
      overline={t('home:empty.overline')}
      title={t('home:empty.title')}
      exerciseId="squat"
      details={<AppText color="textSecondary">{t('home:empty.message')}</AppText>}
    >
      <Button label={t('programs:list.takeQuiz')} onPress={() => navigation.navigate('Quiz')} />
    </HeroCard>
  );
}
