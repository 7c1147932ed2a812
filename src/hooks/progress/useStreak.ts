import { useMemo } from 'react';

import type { Streak } from '../../domain/progress/streak';
import { getStreak, useHistoryLoadStore, useHistoryStore } from '../../store/historyStore';
import { useToday } from '../useToday';

export function useStreak(): Streak {
  const sessions = useHistoryStore((history) => history.sessions);
  const loadStatus = useHistoryLoadStore();
  const today = useToday();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- getStreak reads sessions and loadStatus from their stores.
  return useMemo(() => getStreak(today), [sessions, loadStatus, today]);
}
