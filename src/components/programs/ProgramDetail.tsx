import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Program } from '../../domain/training/programs/catalogue';
import { useCurrentProgram } from '../../hooks/programs/useCurrentProgram';
import { useTodayWorkout } from '../../hooks/programs/useTodayWorkout';
import { useStartWorkout } from '../../hooks/workout/useStartWorkout';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Columns } from '../common/Columns';
import { InfoCard } from '../common/InfoCard';
import { DifficultyNotice } from './DifficultyNotice';
import { EnrollButton } from './EnrollButton';
import { LeaveProgramButton } from './LeaveProgramButton';
import { ProgramHero } from './ProgramHero';
import { ProgramProgress } from './ProgramProgress';
import { ProgramSchedule } from './ProgramSchedule';
import { ProgramStats } from './ProgramStats';

interface ProgramDetailProps {
  program: Program;
  /** Puts the day list beside the overview. */
  hasColumns?: boolean;
}

/** A program's overview and day list above its main action. It fills a screen or a tablet's detail pane. */
export function ProgramDetail({ program, hasColumns }: ProgramDetailProps): ReactElement {
  const { t } = useTranslation();
  const startWorkout = useStartWorkout();
  const todayWorkout = useTodayWorkout();
  const current = useCurrentProgram();
  const enrolled = current?.program === program ? current : undefined;
  const nextWorkout = enrolled && todayWorkout;
  const overview = (
    <>
      {' '}
      <ProgramHero program={program}>{enrolled && <ProgramProgress {...enrolled} />}</ProgramHero>
      {nextWorkout ? (
        <DifficultyNotice enrollment={enrolled.enrollment} />
      ) : (
        <ProgramStats program={program} />
      )}
    </>
  );
  const schedule = (
    <ProgramSchedule
      key={enrolled?.enrollment.currentDay}
      program={program}
      enrollment={enrolled?.enrollment}
    />
  );
  const tipAndActions = (
    <>
      {' '}
      <InfoCard
        icon={Lightbulb}
        color="warning"
        title={t('programs:tipTitle')}
        message={t(`programs:catalogue.${program.id}.tip`)}
      />
      {enrolled && (
        <View style={styles.actions}>
          {nextWorkout && nextWorkout.day.index > 0 && <EnrollButton program={program} variant="secondary" />}
          <LeaveProgramButton />
        </View>
      )}
    </>
  );
  return (
    <View testID="program-detail" style={styles.container}>
      <ScrollView contentContainerStyle={styles.content}>
        {hasColumns ? (
          <Columns
            start={
              <>
                {overview}
                {tipAndActions}
              </>
            }
            end={schedule}
          />
        ) : (
          <>
            {overview}
            {schedule}
            {tipAndActions}
          </>
        )}
      </ScrollView>
      <View style={styles.footer}>
        {nextWorkout ? (
          <Button
            label={t('programs:day.start.next', { number: nextWorkout.day.index + 1 })}
            icon={Play}
            onPress={() => startWorkout(nextWorkout.plan)}
          />
        ) : (
          <EnrollButton program={program} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  actions: { gap: spacing.sm },
  footer: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
});
