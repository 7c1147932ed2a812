import { getWeekDates } from '../domain/progress/calendar';
import { useFirstWeekdayIndex } from './language/useFirstWeekdayIndex';
import { useToday } from './useToday';

/** Returns the seven dates of this week, from the locale's first weekday. */
export function useCurrentWeek(): string[] {
  return getWeekDates(useToday(), useFirstWeekdayIndex());
}
