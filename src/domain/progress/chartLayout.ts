import { calculateSum } from '../math';
import { convertToEpochDay } from './calendar';
import { splitEvenly } from './collections';
import type { SeriesPoint } from './series';

const TARGET_INTERVAL_COUNT = 4;
const STEP_FACTORS = [1, 2, 5];
/** The axis of a constant series extends this fraction of the value to each side. */
const CONSTANT_SERIES_MARGIN = 0.15;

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

function createTicks(lowValue: number, highValue: number): number[] {
  const minStep = Math.max(1, (highValue - lowValue) / TARGET_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.floor(lowValue / step);
  const intervalCount = Math.max(1, Math.ceil(highValue / step) - firstIndex);
  return Array.from({ length: intervalCount + 1 }, (_, index) => (firstIndex + index) * step);
}

/** `points` is not empty, and has ascending distinct dates. `upperLimit` is the highest possible value. */
export function createChartLayout(points: readonly SeriesPoint[], upperLimit = Infinity): ChartLayout {
  const values = points.map((point) => point.value);
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const margin = minValue === maxValue ? maxValue * CONSTANT_SERIES_MARGIN : 0;
  const ticks = createTicks(minValue - margin, Math.min(upperLimit, maxValue + margin));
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
