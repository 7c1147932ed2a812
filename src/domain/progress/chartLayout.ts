import { calculateSum } from '../math';
import { convertToEpochDay } from './calendar';
import { splitEvenly } from './collections';
import type { SeriesPoint } from './series';

const TARGET_INTERVAL_COUNT = 4;
const STEP_FACTORS = [1, 2, 5];

/** Both coordinates are 0 to 1. `x` grows with time and `y` with the value. */
export interface ChartPosition {
  x: number;
  y: number;
}

export interface ChartLayout {
  /** Round integers at equal intervals that enclose every value, lowest first. */
  ticks: number[];
  positions: ChartPosition[];
}

function createTicks(minValue: number, maxValue: number): number[] {
  // A constant series has no extent of its own.
  const lowValue = minValue === maxValue ? minValue * 0.7 : minValue;
  const minStep = Math.max(1, (maxValue - lowValue) / TARGET_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.floor(lowValue / step);
  const intervalCount = Math.max(1, Math.ceil(maxValue / step) - firstIndex);
  return Array.from({ length: intervalCount + 1 }, (_, index) => (firstIndex + index) * step);
}

/** `points` is not empty, and has ascending distinct dates. */
export function createChartLayout(points: readonly SeriesPoint[]): ChartLayout {
  const values = points.map((point) => point.value);
  const ticks = createTicks(Math.min(...values), Math.max(...values));
  const valueSpan = ticks[ticks.length - 1] - ticks[0];
  const days = points.map((point) => convertToEpochDay(point.date));
  const daySpan = days[days.length - 1] - days[0];
  const positions = values.map((value, index) => ({
    x: daySpan === 0 ? 0.5 : (days[index] - days[0]) / daySpan,
    y: (value - ticks[0]) / valueSpan,
  }));
  return { ticks, positions };
}

export function findNearestIndex(positions: readonly ChartPosition[], x: number): number {
  const distances = positions.map((position) => Math.abs(position.x - x));
  return distances.indexOf(Math.min(...distances));
}

/** Returns the means of at most `maxCount` consecutive groups of `positions`. */
export function averagePositions(positions: readonly ChartPosition[], maxCount: number): ChartPosition[] {
  return splitEvenly(positions, maxCount).map((group) => ({
    x: calculateSum(group.map(({ x }) => x)) / group.length,
    y: calculateSum(group.map(({ y }) => y)) / group.length,
  }));
}
