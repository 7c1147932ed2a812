import type { FaultId } from '../exercises/faults';
import type { FormRule } from '../exercises/types';
import { calculateSum, clampValue } from '../math';
import { findFaults } from './findFaults';
import type { Segment } from './segment';
import type { Fault } from './types';

/** A smaller penalty lowers the score but is not reported to the user. */
const MIN_REPORTED_PENALTY = 4;
/** A fault that costs the set's score less than this is not a top fix. */
const MIN_MEAN_PENALTY = 1;
const MAX_TOP_FAULT_COUNT = 3;

/** Scores each segment as 100 minus its weighted deviations, and averages the set. */
export class FormScorer {
  private scoreSum = 0;
  private segmentCount = 0;
  private readonly penaltyByFaultId = new Map<FaultId, number>();

  constructor(private readonly rules: readonly FormRule[]) {}

  scoreSegment(segment: Segment): { score: number; faults: Fault[] } {
    const allFaults = findFaults(segment, this.rules);
    const score = clampValue(100 - calculateSum(allFaults.map((fault) => fault.penalty)), 0, 100);
    this.scoreSum += score;
    this.segmentCount += 1;

    const faults = allFaults.filter((fault) => fault.penalty >= MIN_REPORTED_PENALTY);
    for (const { rule, penalty } of faults) {
      this.penaltyByFaultId.set(rule.faultId, (this.penaltyByFaultId.get(rule.faultId) ?? 0) + penalty);
    }
    return { score: Math.round(score), faults };
  }

  getFormScore(): number | null {
    return this.segmentCount === 0 ? null : Math.round(this.scoreSum / this.segmentCount);
  }

  getTopFaultIds(): FaultId[] {
    return [...this.penaltyByFaultId]
      .filter(([, penalty]) => penalty / this.segmentCount >= MIN_MEAN_PENALTY)
      .sort(([, a], [, b]) => b - a)
      .slice(0, MAX_TOP_FAULT_COUNT)
      .map(([faultId]) => faultId);
  }
}
