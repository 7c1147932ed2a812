import type { RepTracking } from '../exercises/types';
import { calculatePercentile, clampValue } from '../math';
import type { DepthSample } from './MedianFilter';

/** Movement under both of these fractions, of the minimum and of the person's usual range, is not an attempt. */
const ATTEMPT_FRACTION_OF_MINIMUM = 0.7;
const ATTEMPT_FRACTION_OF_USUAL = 0.3;
/** After a full rep, the next needs this fraction of the usual range. */
const REQUIRED_FRACTION_OF_USUAL = 0.6;
/** The person's usual range moves the exercise's threshold by at most this fraction of `minExcursionDegrees`. */
const MAX_ADAPTATION_FRACTION = 0.2;
/** A cycle ends when this fraction of its excursion has been reversed. */
const RETURN_FRACTION = 0.6;
const RECENT_REP_COUNT = 5;

/**
 * Adapts an exercise's thresholds to the person and the camera angle. Only full reps adapt them,
 * so a set of partial reps never lowers its own target.
 */
export class RepThresholds {
  private recentRanges: number[] = [];
  private usualRangeDegrees: number | null = null;

  constructor(private readonly tracking: RepTracking) {}

  convertToDepth(degrees: number): number {
    return this.tracking.direction === 'increasing' ? degrees : -degrees;
  }

  isAttempt(start: DepthSample, excursion: number): boolean {
    return (
      start.depth <= this.convertToDepth(this.tracking.startDegrees) &&
      excursion >=
        ATTEMPT_FRACTION_OF_MINIMUM * this.tracking.minExcursionDegrees * this.getViewFactor(start) &&
      excursion >= ATTEMPT_FRACTION_OF_USUAL * (this.usualRangeDegrees ?? 0)
    );
  }

  getRequiredExcursion(start: DepthSample): number {
    const { targetDegrees, minExcursionDegrees } = this.tracking;
    const excursion =
      this.getViewFactor(start) *
      Math.max(this.convertToDepth(targetDegrees) - start.depth, minExcursionDegrees);
    if (this.usualRangeDegrees === null) return excursion;
    const maxAdaptation = MAX_ADAPTATION_FRACTION * minExcursionDegrees;
    return clampValue(
      REQUIRED_FRACTION_OF_USUAL * this.usualRangeDegrees,
      excursion - maxAdaptation,
      excursion + maxAdaptation,
    );
  }

  isFullExcursion(start: DepthSample, end: DepthSample): boolean {
    const excursion = end.depth - start.depth;
    return this.isAttempt(start, excursion) && excursion >= this.getRequiredExcursion(start);
  }

  /**
   * A set often begins at a smaller depth than its reps return to, so `startDepth` is limited to one
   * minimum excursion before `startDegrees`, or to two before `peakDepth` if that is smaller.
   */
  getReturnDepth(startDepth: number, peakDepth: number): number {
    const { startDegrees, minExcursionDegrees } = this.tracking;
    const minStartDepth = Math.min(
      this.convertToDepth(startDegrees) - minExcursionDegrees,
      peakDepth - 2 * minExcursionDegrees,
    );
    const excursion = peakDepth - Math.max(startDepth, minStartDepth);
    return peakDepth - RETURN_FRACTION * excursion;
  }

  recordFullRep(rangeDegrees: number): void {
    this.recentRanges = [...this.recentRanges, rangeDegrees].slice(-RECENT_REP_COUNT);
    this.usualRangeDegrees = calculatePercentile(this.recentRanges, 0.5);
  }

  private getViewFactor({ body }: DepthSample): number {
    return this.tracking.rangeFactorByView?.[body.view] ?? 1;
  }
}
