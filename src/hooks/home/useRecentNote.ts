import { addDays, DAYS_PER_WEEK } from '../../domain/progress/calendar';
import { useHistoryStore } from '../../store/historyStore';
import { useToday } from '../useToday';

/** Returns the latest coaching note of the past week. */
export function useRecentNote(): string | undefined {
  const fromDate = addDays(useToday(), -DAYS_PER_WEEK);
  return useHistoryStore(
    ({ sessions }) => sessions.findLast(({ note, localDate }) => note && localDate >= fromDate)?.note,
  );
}
