import type { MovementCondition, PostureCondition, Statistic } from '../exercises/types';
import { calculatePercentile } from '../math';
import type { BodySide } from '../pose/types';
import type { BodyFrame } from './bodyFrame';
import { MEASUREMENTS, readVisibleMeasurement } from './measurements';

/** The frames of one rep, or of one second of a hold. */
export interface Segment {
  side: BodySide;
  frames: BodyFrame[];
  startFrames: BodyFrame[];
  peakFrames: BodyFrame[];
}

/** Minimum and maximum are percentiles, so that one misplaced landmark does not decide them. */
const OUTLIER_FRACTION = 0.1;

/** Returns NaN when `readValue` gives NaN for most of the frames that `statistic` needs. */
export function calculateStatistic(
  segment: Segment,
  statistic: Statistic,
  readValue: (body: BodyFrame) => number,
): number {
  function readPercentile(frames: BodyFrame[], fraction = 0.5): number {
    const values = frames.map(readValue).filter(Number.isFinite);
    return values.length < frames.length / 2 ? NaN : calculatePercentile(values, fraction);
  }

  const { frames, startFrames, peakFrames } = segment;
  switch (statistic) {
    case 'start':
      return readPercentile(startFrames);
    case 'peak':
      return readPercentile(peakFrames);
    case 'change':
      return readPercentile(peakFrames) - readPercentile(startFrames);
    case 'min':
      return readPercentile(frames, OUTLIER_FRACTION);
    case 'median':
      return readPercentile(frames);
    case 'max':
      return readPercentile(frames, 1 - OUTLIER_FRACTION);
    case 'range':
      return readPercentile(frames, 1 - OUTLIER_FRACTION) - readPercentile(frames, OUTLIER_FRACTION);
  }
}

function isWithinLimits(value: number, { min = -Infinity, max = Infinity }: PostureCondition): boolean {
  return value >= min && value <= max;
}

export function matchesPosture(
  body: BodyFrame,
  side: BodySide,
  conditions: readonly PostureCondition[],
): boolean {
  return conditions.every((condition) =>
    isWithinLimits(MEASUREMENTS[condition.measurement].calculateValue(body, side), condition),
  );
}

function isOutOfView(segment: Segment, { measurement, statistic }: MovementCondition): boolean {
  const readValue = (body: BodyFrame): number => readVisibleMeasurement(measurement, body, segment.side);
  return Number.isNaN(calculateStatistic(segment, statistic, readValue));
}

export function matchesMovement(segment: Segment, conditions: readonly MovementCondition[]): boolean {
  return conditions.every((condition) => {
    const { calculateValue } = MEASUREMENTS[condition.measurement];
    const value = calculateStatistic(segment, condition.statistic, (body) =>
      calculateValue(body, segment.side),
    );
    return isWithinLimits(value, condition) || (condition.isOptional && isOutOfView(segment, condition));
  });
}
