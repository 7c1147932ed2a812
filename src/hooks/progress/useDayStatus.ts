import { useMemo } from 'react';

import { convertToEpochDay } from '../../domain/progress/calendar';
import { useHistoryStore } from '../../store/historyStore';
import { useStreak } from './useStreak';

export type DayStatus = 'active' | 'frozen' | 'inactive';

/** Returns a function that gives the status of a YYYY-MM-DD date. */
export function useDayStatus(): (date: string) => DayStatus {
  const sessions = useHistoryStore((history) => history.sessions);
  const activeDates = useMemo(() => new Set(sessions.map((session) => session.localDate)), [sessions]);
  const { frozenDays } = useStreak();
  return function getDayStatus(date) {
    if (activeDates.has(date)) return 'active';
    return frozenDays.includes(convertToEpochDay(date)) ? 'frozen' : 'inactive';
  };
}
