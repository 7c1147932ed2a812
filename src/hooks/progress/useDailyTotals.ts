import { useMemo } from 'react';

import { calculateDailyTotals, type DailyTotals } from '../../domain/progress/totals';
import { useHistoryStore } from '../../store/historyStore';

/** Returns one item for each date from `fromDate` to `toDate`, both included. */
export function useDailyTotals(fromDate: string, toDate: string): DailyTotals[] {
  const sessions = useHistoryStore((history) => history.sessions);
  return useMemo(() => calculateDailyTotals(sessions, fromDate, toDate), [sessions, fromDate, toDate]);
}
