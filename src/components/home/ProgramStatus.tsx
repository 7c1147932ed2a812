import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProgram } from '../../hooks/programs/useCurrentProgram';
import { useTodayWorkout } from '../../hooks/programs/useTodayWorkout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { InfoCard } from '../common/InfoCard';
import { HeroCard } from '../programs/HeroCard';
import { TodayWorkoutCard } from './TodayWorkoutCard';

const ADVICE_APPEARANCE = {
  trainedToday: { icon: CircleCheck, color: 'success' },
  restDay: { icon: Moon, color: 'accent' },
} as const;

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
        {status !== 'due' && (
          <InfoCard
            {...ADVICE_APPEARANCE[status]}
            title={t(`home:${status}.title`)}
            message={t(`home:${status}.message`)}
          />
        )}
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
