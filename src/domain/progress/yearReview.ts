import type { ExerciseId } from '../exercises/catalogue';
import type { Session } from '../training/session';
import { addDays, convertToEpochDay, createDateRange, getYear } from './calendar';
import { groupItems } from './collections';
import { calculateXp } from './levels';
import type { Progress } from './progress';
import { filterSessionsByDate, groupSetsByExercise, listActiveDays, sortSessions } from './sessions';
import { StreakCounter } from './streak';
import { calculateSetTotals, calculateTotals, type SetTotals, type Totals } from './totals';

const DAYS_IN_JANUARY = 31;

export interface YearReview {
  year: string;
  totals: Totals;
  /** The XP of each day from the year's first session to its last. */
  dailyXp: number[];
  bestStreak: number;
  improvedRecordCount: number;
  badgeCount: number;
  /** The exercise with the most sets. */
  topExercise: (SetTotals & { exerciseId: ExerciseId }) | null;
}

/** Returns the years that have a session, newest first. */
export function listActiveYears(sessions: readonly Session[]): string[] {
  return [...new Set(sessions.map((session) => getYear(session.localDate)))].sort().reverse();
}

/** In January, prefers the year that has just ended. `activeYears` is ordered newest first. */
export function selectDefaultYear(activeYears: readonly string[], today: string): string | undefined {
  const preferredYear = getYear(addDays(today, -DAYS_IN_JANUARY));
  return activeYears.includes(preferredYear) ? preferredYear : activeYears.at(0);
}

/** Returns the highest streak on any day from `firstDay` to `lastDay`, wherever that streak began. */
function findBestStreak(sessions: readonly Session[], firstDay: number, lastDay: number): number {
  const counter = new StreakCounter();
  let bestStreak = 0;
  for (const day of listActiveDays(sessions).sort((a, b) => a - b)) {
    counter.countMissedDays(day);
    counter.countActiveDay(day);
    if (day >= firstDay && day <= lastDay) bestStreak = Math.max(bestStreak, counter.current);
  }
  return bestStreak;
}

function calculateDailyXp(sortedSessions: readonly Session[]): number[] {
  if (sortedSessions.length === 0) return [];
  const sessionsByDate = groupItems(sortedSessions, (session) => session.localDate);
  const dates = createDateRange(
    sortedSessions[0].localDate,
    sortedSessions[sortedSessions.length - 1].localDate,
  );
  return dates.map((date) => calculateXp(sessionsByDate.get(date) ?? []));
}

function findTopExercise(sortedSessions: readonly Session[]): YearReview['topExercise'] {
  const sets = sortedSessions.flatMap((session) => session.sets);
  const topSets = [...groupSetsByExercise(sets).values()].sort((a, b) => b.length - a.length).at(0);
  return topSets ? { exerciseId: topSets[0].exerciseId, ...calculateSetTotals(topSets) } : null;
}

/** `progress` is derived from the same `sessions`. */
export function createYearReview(sessions: readonly Session[], progress: Progress, year: string): YearReview {
  const firstDate = `${year}-01-01`;
  const lastDate = `${year}-12-31`;
  const yearSessions = sortSessions(filterSessionsByDate(sessions, firstDate, lastDate));
  return {
    year,
    totals: calculateTotals(yearSessions),
    dailyXp: calculateDailyXp(yearSessions),
    bestStreak: findBestStreak(sessions, convertToEpochDay(firstDate), convertToEpochDay(lastDate)),
    improvedRecordCount: progress.improvedRecords.filter((record) => record.date.startsWith(year)).length,
    badgeCount: progress.badges.filter((badge) => badge.earnedDate?.startsWith(year)).length,
    topExercise: findTopExercise(yearSessions),
  };
}
