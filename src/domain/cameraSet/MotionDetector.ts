import { calculatePercentile } from '../math';
import { calculateDistance, calculateLength, normalizeVector } from '../pose/geometry';
import type { Vector3 } from '../pose/types';

export const SAMPLE_INTERVAL_MS = 50;
/** The median over this window removes the acceleration spike of a jump landing near the phone. */
const MEDIAN_WINDOW_MS = 450;
/** The phone moves while its filtered acceleration differs from any value in this window. */
const STILLNESS_WINDOW_MS = 800;
/** In g. It equals a tilt of 4 degrees. */
const MAX_STILL_CHANGE = 0.07;

interface Sample {
  acceleration: Vector3;
  timestampMs: number;
}

function appendSample(samples: Sample[], sample: Sample, windowMs: number): Sample[] {
  return [...samples.filter(({ timestampMs }) => sample.timestampMs - timestampMs < windowMs), sample];
}

/** Estimates gravity, and detects a phone that is being handled, from accelerometer samples. */
export class MotionDetector {
  private rawSamples: Sample[] = [];
  private filteredSamples: Sample[] = [];
  /** A unit vector in the axes of the samples. Undefined until the first sample. */
  gravity: Vector3 | undefined;
  isMoving = false;

  /** `acceleration` is in g, and points down at rest. */
  addSample(acceleration: Vector3, timestampMs: number): void {
    this.rawSamples = appendSample(this.rawSamples, { acceleration, timestampMs }, MEDIAN_WINDOW_MS);
    const median = {
      x: this.calculateMedian('x'),
      y: this.calculateMedian('y'),
      z: this.calculateMedian('z'),
    };
    const filteredSample = { acceleration: median, timestampMs };
    this.filteredSamples = appendSample(this.filteredSamples, filteredSample, STILLNESS_WINDOW_MS);
    this.isMoving = this.filteredSamples.some(
      (sample) => calculateDistance(sample.acceleration, median) > MAX_STILL_CHANGE,
    );
    if (calculateLength(median) > 0) this.gravity = normalizeVector(median);
  }

  private calculateMedian(axis: keyof Vector3): number {
    const values = this.rawSamples.map((sample) => sample.acceleration[axis]);
    return calculatePercentile(values, 0.5);
  }
}
