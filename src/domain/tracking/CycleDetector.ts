import type { RepTracking } from '../exercises/types';
import type { BodySide } from '../pose/types';
import type { BodyFrame } from './bodyFrame';
import { MEASUREMENTS } from './measurements';
import type { Segment } from './segment';

/** One movement away from the start position and back. */
export interface Cycle extends Segment {
  startMs: number;
  endMs: number;
  durationSeconds: number;
  rangeDegrees: number;
  rangeMargin: number;
}

/** `depth` is the counted angle, negated where needed so that it rises toward the target. */
interface DepthSample {
  depth: number;
  body: BodyFrame;
}

/** A cycle ends when this fraction of its excursion has been reversed. */
export const RETURN_FRACTION = 0.6;
/** Movement under this fraction of `minExcursionDegrees` is not an attempt. */
const ATTEMPT_FRACTION = 0.6;
/** The user is still at rest within this fraction of `minExcursionDegrees`. */
const REST_FRACTION = 0.15;
/** The share of a whole cycle's duration between leaving rest and the return threshold. */
const OBSERVED_DURATION_FRACTION = 0.7;
const CYCLE_TIMEOUT_MS = 20_000;

/** Finds cycles in one side's signal, relative to the person's own start angle. */
export class CycleDetector {
  private readonly direction: number;
  private start: DepthSample | null = null;
  private peak: DepthSample | null = null;
  private frames: BodyFrame[] = [];
  rangeProgress = 0;

  constructor(private readonly tracking: RepTracking) {
    this.direction = Math.sign(tracking.targetDegrees - tracking.startDegrees);
  }

  get isMidCycle(): boolean {
    return this.peak !== null;
  }

  discardCycle(): void {
    this.start = null;
    this.peak = null;
    this.frames = [];
    this.rangeProgress = 0;
  }

  processFrame(body: BodyFrame, side: BodySide): Cycle | null {
    const { signal, minExcursionDegrees, startDegrees, targetDegrees } = this.tracking;
    const sample = { depth: this.direction * MEASUREMENTS[signal].calculateValue(body, side), body };
    if (this.start && body.timestampMs - this.frames[0].timestampMs > CYCLE_TIMEOUT_MS) this.discardCycle();
    if (!this.start || (!this.peak && sample.depth < this.start.depth)) this.start = sample;

    const start = this.start;
    const excursion = sample.depth - start.depth;
    const targetDepth = Math.max(this.direction * targetDegrees, start.depth + minExcursionDegrees);
    this.rangeProgress = Math.max(0, excursion / (targetDepth - start.depth));
    if (!this.peak && excursion <= REST_FRACTION * minExcursionDegrees) this.frames = [];
    this.frames.push(body);

    if (!this.peak) {
      const isAttempt = excursion >= ATTEMPT_FRACTION * minExcursionDegrees;
      if (isAttempt && start.depth <= this.direction * startDegrees) this.peak = sample;
      return null;
    }
    if (sample.depth > this.peak.depth) this.peak = sample;
    const rangeDegrees = this.peak.depth - start.depth;
    if (excursion > (1 - RETURN_FRACTION) * rangeDegrees) return null;

    const startMs = this.frames[0].timestampMs;
    const cycle = {
      side,
      frames: this.frames,
      startFrame: start.body,
      peakFrame: this.peak.body,
      startMs,
      endMs: body.timestampMs,
      durationSeconds: (body.timestampMs - startMs) / 1000 / OBSERVED_DURATION_FRACTION,
      rangeDegrees,
      rangeMargin: this.peak.depth - targetDepth,
    };
    this.start = sample;
    this.peak = null;
    this.frames = [body];
    return cycle;
  }
}
