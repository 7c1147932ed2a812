import { useMemo } from 'react';

import {
  createYearReview,
  listActiveYears,
  selectDefaultYear,
  type YearReview,
} from '../../domain/progress/yearReview';
import { useHistoryStore } from '../../store/historyStore';
import { useToday } from '../useToday';
import { useProgress } from './useProgress';

/** `review` is null when history is empty. */
export function useYearReview(selectedYear?: string): { years: string[]; review: YearReview | null } {
  const sessions = useHistoryStore((history) => history.sessions);
  const progress = useProgress();
  const today = useToday();
  return useMemo(() => {
    const years = listActiveYears(sessions);
    const year = selectedYear ?? selectDefaultYear(years, today);
    return { years, review: year ? createYearReview(sessions, progress, year) : null };
  }, [sessions, progress, selectedYear, today]);
}
