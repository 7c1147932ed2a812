import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/common/Button';
import { Columns } from '../../components/common/Columns';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { MuscleSection } from '../../components/progress/MuscleSection';
import { SessionAchievements } from '../../components/progress/SessionAchievements';
import { SessionExercises } from '../../components/progress/SessionExercises';
import { UnsavedVideos } from '../../components/setVideo/UnsavedVideos';
import { CoachingNote } from '../../components/workoutSummary/CoachingNote';
import { MissingSession } from '../../components/workoutSummary/MissingSession';
import { ProgramUpdate } from '../../components/workoutSummary/ProgramUpdate';
import { SummaryHeader } from '../../components/workoutSummary/SummaryHeader';
import { SummaryTotals } from '../../components/workoutSummary/SummaryTotals';
import { UnsavedVideoWarning } from '../../components/workoutSummary/UnsavedVideoWarning';
import { useIsTablet } from '../../hooks/useIsTablet';
import type { RootScreenProps } from '../../navigation/types';
import { useHistoryStore } from '../../store/historyStore';
import { MAX_CONTENT_WIDTH } from '../../theme/tokens';

export function WorkoutSummaryScreen({ route, navigation }: RootScreenProps<'WorkoutSummary'>): ReactElement {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const isTablet = useIsTablet();
  const session = useHistoryStore(({ sessions }) => sessions.findLast(({ id }) => id === sessionId));
  if (!session) return <MissingSession />;

  const editAction = {
    label: t('workoutSummary:editSets'),
    onPress: () => navigation.navigate('ManualLog', { sessionId }),
  };
  return (
    <Screen
      isWide={isTablet}
      footer={
        <>
          <UnsavedVideoWarning sessionId={sessionId} />
          <Button
            label={t('common:actions.done')}
            onPress={() => navigation.popToTop()}
            style={styles.doneButton}
          />
        </>
      }
    >
      <SummaryHeader session={session} />
      <Columns
        start={
          <>
            <SummaryTotals session={session} />
            <SessionAchievements sessionId={sessionId} />
            <ProgramUpdate sessionId={sessionId} />
            <CoachingNote note={session.note} />
            <UnsavedVideos sessionId={sessionId} />
          </>
        }
        end={
          <>
            <MuscleSection sets={session.sets} />
            <Section title={t('progress:session.exercises')} action={editAction}>
              <SessionExercises session={session} />
            </Section>
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  doneButton: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
