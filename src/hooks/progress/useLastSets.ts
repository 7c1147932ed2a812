import { useMemo } from 'react';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { findLastSets } from '../../domain/progress/sessions';
import type { SetRecord } from '../../domain/training/session';
import { useHistoryStore } from '../../store/historyStore';

/** Returns the sets of `exerciseId` in the latest session that has any. */
export function getLastSets(exerciseId: ExerciseId): SetRecord[] {
  return findLastSets(useHistoryStore.getState().sessions, exerciseId);
}

export function useLastSets(exerciseId: ExerciseId): SetRecord[] {
  const sessions = useHistoryStore((history) => history.sessions);
  return useMemo(() => findLastSets(sessions, exerciseId), [sessions, exerciseId]);
}
