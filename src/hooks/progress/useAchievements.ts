import { useMemo } from 'react';

import { findAchievements, type Achievements } from '../../domain/progress/progress';
import { useHistoryStore, useIsHistoryComplete } from '../../store/historyStore';
import { useProgress } from './useProgress';

/** Returns null until all of history is loaded, because an older session can hold the record. */
export function useAchievements(sessionId: string): Achievements | null {
  const sessions = useHistoryStore((history) => history.sessions);
  const isComplete = useIsHistoryComplete();
  const progress = useProgress();
  return useMemo(
    () => (isComplete ? findAchievements(sessions, progress, sessionId) : null),
    [isComplete, sessions, progress, sessionId],
  );
}
