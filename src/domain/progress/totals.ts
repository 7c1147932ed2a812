import { calculateMean, calculateSum } from '../math';
import type { Session, SetRecord } from '../training/session';
import { createDateRange } from './calendar';
import { groupItems } from './collections';
import { filterSessionsByDate, sortSessions } from './sessions';

export interface SetTotals {
  reps: number;
  holdSeconds: number;
  /** The sum of weight × reps. */
  volumeKg: number;
}

export interface Totals extends SetTotals {
  sessionCount: number;
  setCount: number;
  durationSeconds: number;
  calories: number;
  formScore: number | null;
}

export interface DailyTotals extends Totals {
  date: string;
}

export function calculateSetTotals(sets: readonly SetRecord[]): SetTotals {
  const totals = { reps: 0, holdSeconds: 0, volumeKg: 0 };
  for (const set of sets) {
    totals.reps += set.reps;
    totals.holdSeconds += set.seconds;
    totals.volumeKg += set.reps * (set.weightKg ?? 0);
  }
  return totals;
}

/** Returns the rounded mean of the scored sets, or null when no set has a score. */
export function calculateMeanFormScore(sets: readonly SetRecord[]): number | null {
  const mean = calculateMean(sets.map((set) => set.formScore).filter((score) => score !== null));
  return mean === null ? null : Math.round(mean);
}

export function calculateTotals(sessions: readonly Session[]): Totals {
  // A floating-point sum depends on the order of its terms.
  const sortedSessions = sortSessions(sessions);
  const sets = sortedSessions.flatMap((session) => session.sets);
  return {
    ...calculateSetTotals(sets),
    sessionCount: sessions.length,
    setCount: sets.length,
    durationSeconds: calculateSum(sortedSessions.map((session) => session.durationSeconds)),
    calories: calculateSum(sortedSessions.map((session) => session.calories)),
    formScore: calculateMeanFormScore(sets),
  };
}

/** Returns one item for each date from `fromDate` to `toDate`, including dates without a session. */
export function calculateDailyTotals(
  sessions: readonly Session[],
  fromDate: string,
  toDate: string,
): DailyTotals[] {
  const sessionsByDate = groupItems(
    filterSessionsByDate(sessions, fromDate, toDate),
    (session) => session.localDate,
  );
  return createDateRange(fromDate, toDate).map((date) => ({
    date,
    ...calculateTotals(sessionsByDate.get(date) ?? []),
  }));
}

/** Returns whole minutes. A `durationSeconds` above 0 gives at least 1. */
export function convertToMinutes(durationSeconds: number): number {
  return durationSeconds > 0 ? Math.max(1, Math.round(durationSeconds / 60)) : 0;
}
