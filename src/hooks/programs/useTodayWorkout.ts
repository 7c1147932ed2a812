import { useMemo } from 'react';

import { selectTodayWorkout, type TodayWorkout } from '../../domain/training/enrollment';
import { useEnrollmentStore } from '../../store/enrollmentStore';
import { useHistoryStore } from '../../store/historyStore';
import { useToday } from '../useToday';

/** Returns the next day of the enrolled program, or null when there is none. */
export function useTodayWorkout(): TodayWorkout | null {
  const enrollment = useEnrollmentStore((state) => state.enrollment);
  const sessions = useHistoryStore((history) => history.sessions);
  const today = useToday();
  return useMemo(() => selectTodayWorkout(enrollment, sessions, today), [enrollment, sessions, today]);
}
