import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { splitEvenly } from '../../../domain/progress/collections';
import { formatPolarPoint } from '../formatPolarPoint';
import { MONTH_COLORS, REVIEW_COLORS } from './palette';

const INNER_RADIUS = 56;
const MIN_RAY_LENGTH = 8;
const MAX_RAY_LENGTH = 42;
const MONTH_ARC_RADIUS = 51;
const MONTH_ARC_GAP = 0.06;

function createMonthArc(monthIndex: number): string {
  const startPoint = formatPolarPoint(MONTH_ARC_RADIUS, (monthIndex + MONTH_ARC_GAP) / MONTH_COLORS.length);
  const endPoint = formatPolarPoint(MONTH_ARC_RADIUS, (monthIndex + 1 - MONTH_ARC_GAP) / MONTH_COLORS.length);
  return `M${startPoint}A${MONTH_ARC_RADIUS},${MONTH_ARC_RADIUS} 0 0 1 ${endPoint}`;
}

/** Draws one ray for each day, clockwise from the top. A ray's length shows that day's XP. */
export function YearRing({ dailyXp, size }: { dailyXp: readonly number[]; size: number }): ReactElement {
  const maxXp = Math.max(1, ...dailyXp);
  const rays = dailyXp.map((xp, index) => {
    const length = MIN_RAY_LENGTH + (xp / maxXp) * (MAX_RAY_LENGTH - MIN_RAY_LENGTH);
    const turnFraction = (index + 0.5) / dailyXp.length;
    return {
      xp,
      path: `M${formatPolarPoint(INNER_RADIUS, turnFraction)}L${formatPolarPoint(INNER_RADIUS + length, turnFraction)}`,
    };
  });
  const inactivePath = rays.map(({ xp, path }) => (xp === 0 ? path : '')).join('');
  const monthPaths = splitEvenly(rays, MONTH_COLORS.length).map(
    (monthRays, monthIndex) =>
      createMonthArc(monthIndex) + monthRays.map(({ xp, path }) => (xp > 0 ? path : '')).join(''),
  );
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200" fill="none" strokeLinecap="round">
      {[0.6, 1].map((fraction) => (
        <Circle
          key={fraction}
          r={INNER_RADIUS + fraction * MAX_RAY_LENGTH}
          stroke={REVIEW_COLORS.panel}
          strokeWidth={0.5}
        />
      ))}
      <Path d={inactivePath} stroke={REVIEW_COLORS.inactiveDay} strokeWidth={0.5} />
      {monthPaths.map((path, monthIndex) => (
        <Path key={monthIndex} d={path} stroke={MONTH_COLORS[monthIndex]} strokeWidth={1} />
      ))}
    </Svg>
  );
}
