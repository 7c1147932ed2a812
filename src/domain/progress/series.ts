import { addDays } from './calendar';
import { groupItems } from './collections';
import { findBestValue } from './records';
import type { ExerciseEntry } from './sessions';
import { calculateMeanFormScore, calculateSetTotals } from './totals';
import type { SetRecord } from '../training/session';

export const STRENGTH_METRICS = ['est1RM', 'maxWeight', 'volume', 'maxReps', 'longestHold'] as const;
export type StrengthMetric = (typeof STRENGTH_METRICS)[number];
export type ChartMetric = StrengthMetric | 'formScore';

export const CHART_RANGES = ['month', 'quarter', 'year', 'all'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const RANGE_DAY_COUNTS = { month: 30, quarter: 91, year: 365 };

export interface SeriesPoint {
  date: string;
  value: number;
}

export function isWeightMetric(metric: ChartMetric): boolean {
  return metric === 'est1RM' || metric === 'maxWeight' || metric === 'volume';
}

/** Returns null when `sets` have no value for `metric`. */
function calculateMetric(sets: readonly SetRecord[], metric: ChartMetric): number | null {
  if (metric === 'formScore') return calculateMeanFormScore(sets);
  const value = metric === 'volume' ? calculateSetTotals(sets).volumeKg : findBestValue(sets, metric);
  return value > 0 ? value : null;
}

export function hasMetric(entries: readonly ExerciseEntry[], metric: ChartMetric): boolean {
  return entries.some((entry) => calculateMetric(entry.sets, metric) !== null);
}

export function filterEntriesByRange(
  entries: readonly ExerciseEntry[],
  range: ChartRange,
  today: string,
): readonly ExerciseEntry[] {
  if (range === 'all') return entries;
  const fromDate = addDays(today, -RANGE_DAY_COUNTS[range]);
  return entries.filter((entry) => entry.date >= fromDate);
}

/** Returns the shortest range, from a quarter up, that holds the last two dates of `entries`. */
export function selectDefaultRange(entries: readonly ExerciseEntry[], today: string): ChartRange {
  const [requiredDate = today] = [...new Set(entries.map((entry) => entry.date))].slice(-2);
  if (requiredDate >= addDays(today, -RANGE_DAY_COUNTS.quarter)) return 'quarter';
  return requiredDate >= addDays(today, -RANGE_DAY_COUNTS.year) ? 'year' : 'all';
}

/** Returns one point for each date of `entries` that has a value for `metric`. */
export function createSeries(entries: readonly ExerciseEntry[], metric: ChartMetric): SeriesPoint[] {
  return [...groupItems(entries, (entry) => entry.date)].flatMap(([date, dateEntries]) => {
    const sets = dateEntries.flatMap((entry) => entry.sets);
    const value = calculateMetric(sets, metric);
    return value === null ? [] : { date, value };
  });
}
