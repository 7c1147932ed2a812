import { addDays, convertToEpochDay, createDateRange, DAYS_PER_WEEK } from '../../domain/progress/calendar';
import { filterSessionsByDate, listActiveDays } from '../../domain/progress/sessions';
import { calculateStreak } from '../../domain/progress/streak';
import { calculateDailyTotals } from '../../domain/progress/totals';
import { selectTodayWorkout } from '../../domain/training/enrollment';
import type { Enrollment } from '../../domain/training/plan';
import type { Session } from '../../domain/training/session';
import { formatDate } from '../../i18n/format';
import type { WidgetDay } from '../../services/widgets';
import { createCaloriesWidget } from './createCaloriesWidget';
import { createWorkoutWidget } from './createWorkoutWidget';

/**
 * Returns what the widgets show from `today` on if no workout follows. By the last day the trend and the
 * streak are 0. That day has no weekday labels, so it stays correct however long the app is closed.
 */
export function createWidgetTimeline(
  sessions: readonly Session[],
  enrollment: Enrollment | null,
  today: string,
): WidgetDay[] {
  const firstTrendDate = addDays(today, 1 - DAYS_PER_WEEK);
  const lastDate = addDays(today, DAYS_PER_WEEK + 1);
  const recentSessions = filterSessionsByDate(sessions, firstTrendDate, lastDate);
  const dailyTotals = calculateDailyTotals(recentSessions, firstTrendDate, lastDate);
  const activeDays = listActiveDays(sessions);

  return createDateRange(today, lastDate).map((date, index) => {
    const week = dailyTotals.slice(index, index + DAYS_PER_WEEK).map((totals) => ({
      label: date === lastDate ? '' : formatDate(totals.date, { weekday: 'narrow' }),
      calories: totals.calories,
    }));
    const streak = calculateStreak(activeDays, convertToEpochDay(date));
    return {
      date,
      widgets: {
        CaloriesWidget: createCaloriesWidget(week, streak.current),
        WorkoutWidget: createWorkoutWidget(selectTodayWorkout(enrollment, recentSessions, date)),
      },
    };
  });
}
