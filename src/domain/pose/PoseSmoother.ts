import { LANDMARK_COUNT } from './landmarks';
import { OneEuroFilter } from './OneEuroFilter';
import type { Pose } from './types';

const MIN_CUTOFF_HZ = 1.5;
const IMAGE_SPEED_COEFFICIENT = 6;
const WORLD_SPEED_COEFFICIENT = 2;
const VISIBILITY_WINDOW_MS = 250;

function createAxisFilters(speedCoefficient: number): Record<'x' | 'y' | 'z', OneEuroFilter>[] {
  return Array.from({ length: LANDMARK_COUNT }, () => ({
    x: new OneEuroFilter(MIN_CUTOFF_HZ, speedCoefficient),
    y: new OneEuroFilter(MIN_CUTOFF_HZ, speedCoefficient),
    z: new OneEuroFilter(MIN_CUTOFF_HZ, speedCoefficient),
  }));
}

/** Smooths one person's landmarks by timestamp, so that the result does not depend on the frame rate. */
export class PoseSmoother {
  private readonly imageFilters = createAxisFilters(IMAGE_SPEED_COEFFICIENT);
  private readonly worldFilters = createAxisFilters(WORLD_SPEED_COEFFICIENT);
  private recentSamples: { pose: Pose; timestampMs: number }[] = [];

  smoothPose(pose: Pose, timestampMs: number): Pose {
    const elapsedSeconds = (timestampMs - (this.recentSamples.at(-1)?.timestampMs ?? timestampMs)) / 1000;
    const samples = this.recentSamples.filter(
      (sample) => timestampMs - sample.timestampMs < VISIBILITY_WINDOW_MS,
    );
    samples.push({ pose, timestampMs });
    this.recentSamples = samples;

    return {
      landmarks: pose.landmarks.map(({ x, y }, index) => ({
        x: this.imageFilters[index].x.filterValue(x, elapsedSeconds),
        y: this.imageFilters[index].y.filterValue(y, elapsedSeconds),
        visibility:
          samples.reduce((sum, sample) => sum + sample.pose.landmarks[index].visibility, 0) / samples.length,
      })),
      worldLandmarks: pose.worldLandmarks.map(({ x, y, z }, index) => ({
        x: this.worldFilters[index].x.filterValue(x, elapsedSeconds),
        y: this.worldFilters[index].y.filterValue(y, elapsedSeconds),
        z: this.worldFilters[index].z.filterValue(z, elapsedSeconds),
      })),
    };
  }
}
