import { getExercise, type ExerciseId } from '../exercises/catalogue';
import type { FormRule } from '../exercises/types';
import { calculateMean } from '../math';
import type { ExerciseEntry } from './sessions';
import { splitEvenly } from './collections';

const MAX_PERIOD_COUNT = 6;
/** A fault is fading when its recent rate is at most this fraction of its earlier rate. */
const FADING_RATE_RATIO = 0.6;

/** Most urgent first. */
const FAULT_STATUSES = ['persisting', 'new', 'fading', 'resolved'] as const;
export type FaultStatus = (typeof FAULT_STATUSES)[number];

export interface FaultTrend {
  rule: FormRule;
  status: FaultStatus;
  /** The fraction of scored sets with the fault in each of up to six periods, oldest first. */
  periodRates: number[];
  /** The fraction of scored sets with the fault in the later half of the sessions. */
  recentRate: number;
}

function classifyFault(earlierRate: number, recentRate: number): FaultStatus {
  if (recentRate === 0) return 'resolved';
  if (earlierRate === 0) return 'new';
  return recentRate <= earlierRate * FADING_RATE_RATIO ? 'fading' : 'persisting';
}

function calculateFaultRate(entries: readonly ExerciseEntry[], { faultId }: FormRule): number {
  const scoredSets = entries.flatMap((entry) => entry.sets).filter((set) => set.formScore !== null);
  return calculateMean(scoredSets.map((set) => (set.cues.includes(faultId) ? 1 : 0))) ?? 0;
}

/** Compares the later half of the scored `entries` with the earlier half, for each fault that occurs. */
export function calculateFaultTrends(
  exerciseId: ExerciseId,
  entries: readonly ExerciseEntry[],
): FaultTrend[] {
  const scoredEntries = entries.filter((entry) => entry.sets.some((set) => set.formScore !== null));
  const middleIndex = Math.floor(scoredEntries.length / 2);
  const periods = splitEvenly(scoredEntries, MAX_PERIOD_COUNT);
  return getExercise(exerciseId)
    .formRules.map((rule) => {
      const earlierRate = calculateFaultRate(scoredEntries.slice(0, middleIndex), rule);
      const recentRate = calculateFaultRate(scoredEntries.slice(middleIndex), rule);
      const periodRates = periods.map((period) => calculateFaultRate(period, rule));
      return { rule, status: classifyFault(earlierRate, recentRate), periodRates, recentRate };
    })
    .filter((trend) => trend.periodRates.some((rate) => rate > 0))
    .sort((a, b) => FAULT_STATUSES.indexOf(a.status) - FAULT_STATUSES.indexOf(b.status));
}
