import type { ReactElement } from 'react';

import { ManualLogForm } from '../../components/manualLog/ManualLogForm';
import { ProGate } from '../../components/pro/ProGate';
import { MissingSession } from '../../components/workoutSummary/MissingSession';
import { getExercise } from '../../domain/exercises/catalogue';
import type { RootScreenProps } from '../../navigation/types';
import { useHistoryStore } from '../../store/historyStore';

export function ManualLogScreen({ route, navigation }: RootScreenProps<'ManualLog'>): ReactElement {
  const { exerciseId, localDate, sessionId } = route.params ?? {};
  const original = useHistoryStore(({ sessions }) => sessions.findLast(({ id }) => id === sessionId));

  if (sessionId === undefined)
    return (
      <ProGate isRequired={exerciseId !== undefined && getExercise(exerciseId).proOnly}>
        <ManualLogForm
          initialExerciseId={exerciseId}
          initialDate={localDate}
          onSaved={(savedId) => navigation.replace('WorkoutSummary', { sessionId: savedId })}
        />
      </ProGate>
    );
  if (!original) return <MissingSession />;
  return <ManualLogForm key={sessionId} original={original} onSaved={() => navigation.goBack()} />;
}
