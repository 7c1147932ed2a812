import type { RepTracking } from '../exercises/types';
import type { BodySide } from '../pose/types';
import type { BodyFrame } from './bodyFrame';
import { MEASUREMENTS } from './measurements';
import { MedianFilter, type DepthSample } from './MedianFilter';
import { RepThresholds } from './RepThresholds';
import type { Segment } from './segment';

/** One movement away from the start position and back. */
export interface Cycle extends Segment {
  startMs: number;
  /** When the movement reversed. */
  turnMs: number;
  endMs: number;
  durationSeconds: number;
  rangeDegrees: number;
  rangeMargin: number;
}

interface Attempt {
  start: DepthSample;
  peak: DepthSample;
  /** The sample nearest the start position since `peak`. */
  trough: DepthSample;
}

/** Frames within this fraction of the excursion from either end represent that end. */
const END_ZONE_FRACTION = 0.15;
/** The share of a sinusoidal cycle's duration between leaving the start zone and the return threshold. */
const OBSERVED_DURATION_FRACTION = 0.65;
/** The start angle is the extreme of this much time before the movement. */
const REST_WINDOW_MS = 3000;
const CYCLE_TIMEOUT_MS = 25_000;

/** Finds cycles in one side's signal, relative to the person's own start angle. */
export class CycleDetector {
  readonly thresholds: RepThresholds;
  private readonly spikeFilter: MedianFilter;
  private samples: DepthSample[] = [];
  private attempt: Attempt | null = null;
  rangeProgress = 0;

  constructor(private readonly tracking: RepTracking) {
    this.thresholds = new RepThresholds(tracking);
    this.spikeFilter = new MedianFilter(tracking.minRepIntervalMs / 3);
  }

  get isMidCycle(): boolean {
    return this.attempt !== null;
  }

  discardCycle(): void {
    this.samples = [];
    this.attempt = null;
    this.rangeProgress = 0;
  }

  processFrame(body: BodyFrame, side: BodySide): Cycle | null {
    const { thresholds } = this;
    const depth = thresholds.convertToDepth(MEASUREMENTS[this.tracking.signal].calculateValue(body, side));
    const sample = this.spikeFilter.filterSample({ depth, body });
    this.addSample(sample);

    const start = this.attempt?.start ?? this.samples.reduce((a, b) => (b.depth <= a.depth ? b : a));
    const excursion = sample.depth - start.depth;
    this.rangeProgress = Math.max(0, excursion / thresholds.getRequiredExcursion(start));

    if (this.attempt) return this.advanceAttempt(this.attempt, sample, side, body.timestampMs);
    if (thresholds.isAttempt(start, excursion)) this.attempt = { start, peak: sample, trough: sample };
    return null;
  }

  private advanceAttempt(attempt: Attempt, sample: DepthSample, side: BodySide, nowMs: number): Cycle | null {
    const { thresholds } = this;
    const { start, peak, trough } = attempt;
    if (sample.depth <= thresholds.getReturnDepth(start.depth, peak.depth)) {
      const cycle = this.createCycle(attempt, sample, side, nowMs);
      this.samples = [sample];
      this.attempt = null;
      return cycle;
    }
    // Full reps can turn well short of where the set began. That turn becomes the start position.
    if (thresholds.isFullExcursion(trough, peak) && thresholds.isFullExcursion(trough, sample)) {
      const cycle = this.createCycle(attempt, trough, side, trough.body.timestampMs);
      this.samples = this.samples.slice(this.samples.indexOf(trough));
      this.attempt = { start: trough, peak: sample, trough: sample };
      return cycle;
    }
    if (sample.depth > peak.depth) this.attempt = { start, peak: sample, trough: sample };
    else if (sample.depth < trough.depth) this.attempt = { start, peak, trough: sample };
    return null;
  }

  private addSample(sample: DepthSample): void {
    const getAgeMs = ({ body }: DepthSample): number => sample.body.timestampMs - body.timestampMs;
    if (this.attempt && getAgeMs(this.attempt.start) > CYCLE_TIMEOUT_MS) this.discardCycle();
    if (!this.attempt) this.samples = this.samples.filter((recent) => getAgeMs(recent) <= REST_WINDOW_MS);
    this.samples.push(sample);
  }

  private createCycle(
    { start, peak }: Attempt,
    lastSample: DepthSample,
    side: BodySide,
    endMs: number,
  ): Cycle {
    const rangeDegrees = peak.depth - start.depth;
    const selectFramesNear = (end: DepthSample, samples: DepthSample[]): BodyFrame[] =>
      samples
        .filter(({ depth }) => Math.abs(depth - end.depth) <= END_ZONE_FRACTION * rangeDegrees)
        .map(({ body }) => body);

    const samples = this.samples.slice(this.samples.indexOf(start), this.samples.lastIndexOf(lastSample) + 1);
    const startFrames = selectFramesNear(start, samples.slice(0, samples.indexOf(peak)));
    const startMs = startFrames[startFrames.length - 1].timestampMs;
    return {
      side,
      frames: samples.map(({ body }) => body).filter((body) => body.timestampMs >= startMs),
      startFrames,
      peakFrames: selectFramesNear(peak, samples),
      startMs,
      turnMs: peak.body.timestampMs,
      endMs,
      durationSeconds: (lastSample.body.timestampMs - startMs) / 1000 / OBSERVED_DURATION_FRACTION,
      rangeDegrees,
      rangeMargin: rangeDegrees - this.thresholds.getRequiredExcursion(start),
    };
  }
}
