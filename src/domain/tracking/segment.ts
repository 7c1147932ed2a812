import type { MovementCondition, PostureCondition, Statistic } from '../exercises/types';
import { calculatePercentile } from '../math';
import type { BodySide } from '../pose/types';
import type { BodyFrame } from './bodyFrame';
import { MEASUREMENTS } from './measurements';

/** The frames of one rep, or of one second of a hold. */
export interface Segment {
  side: BodySide;
  frames: BodyFrame[];
  startFrame: BodyFrame;
  peakFrame: BodyFrame;
}

/** Minimum and maximum are percentiles, so that one misplaced landmark does not decide them. */
const OUTLIER_FRACTION = 0.1;

/** Returns NaN when `readValue` gives NaN for the frames that `statistic` needs. */
export function calculateStatistic(
  segment: Segment,
  statistic: Statistic,
  readValue: (body: BodyFrame) => number,
): number {
  if (statistic === 'start') return readValue(segment.startFrame);
  if (statistic === 'peak') return readValue(segment.peakFrame);
  if (statistic === 'change') return readValue(segment.peakFrame) - readValue(segment.startFrame);

  const values = segment.frames.map(readValue).filter(Number.isFinite);
  if (values.length < segment.frames.length / 2) return NaN;
  if (statistic === 'median') return calculatePercentile(values, 0.5);
  const min = calculatePercentile(values, OUTLIER_FRACTION);
  const max = calculatePercentile(values, 1 - OUTLIER_FRACTION);
  return { min, max, range: max - min }[statistic];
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

export function matchesMovement(segment: Segment, conditions: readonly MovementCondition[]): boolean {
  return conditions.every((condition) => {
    const measurement = MEASUREMENTS[condition.measurement];
    const value = calculateStatistic(segment, condition.statistic, (body) =>
      measurement.calculateValue(body, segment.side),
    );
    return isWithinLimits(value, condition);
  });
}
