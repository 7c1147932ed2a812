import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { splitEvenly } from '../../../domain/progress/collections';
import { formatPolarPoint } from '../formatPolarPoint';
import { REVIEW_COLORS, RING_COLORS } from './palette';

const INNER_RADIUS = 56;
const MIN_RAY_LENGTH = 8;
const MAX_RAY_LENGTH = 42;
/** A shorter period is padded with inactive days. */
const MIN_RAY_COUNT = 48;
const RAY_WIDTH_FRACTION = 0.8;

function createRayPath(turnFraction: number, xpFraction: number): string {
  const length = MIN_RAY_LENGTH + xpFraction * (MAX_RAY_LENGTH - MIN_RAY_LENGTH);
  return `M${formatPolarPoint(INNER_RADIUS, turnFraction)}L${formatPolarPoint(INNER_RADIUS + length, turnFraction)}`;
}

/** Draws one ray for each day, clockwise from the top. A ray's length shows that day's XP. */
export function YearRing({ dailyXp, size }: { dailyXp: readonly number[]; size: number }): ReactElement {
  const maxXp = Math.max(1, ...dailyXp);
  const rayCount = Math.max(MIN_RAY_COUNT, dailyXp.length);
  const rayWidth = (RAY_WIDTH_FRACTION * 2 * Math.PI * INNER_RADIUS) / rayCount;
  const rays = Array.from({ length: rayCount }, (_, index) => {
    const xp = dailyXp.at(index) ?? 0;
    return { isActive: xp > 0, path: createRayPath(index / rayCount, xp / maxXp) };
  });
  return (
    <Svg width={size} height={size} viewBox="-102 -102 204 204">
      <Circle r={INNER_RADIUS - 7} fill={REVIEW_COLORS.panel} />
      {splitEvenly(rays, RING_COLORS.length).map((sectorRays, index) => (
        <G key={RING_COLORS[index]} stroke={RING_COLORS[index]} strokeWidth={rayWidth} strokeLinecap="round">
          <Path d={sectorRays.map((ray) => (ray.isActive ? '' : ray.path)).join('')} strokeOpacity={0.3} />
          <Path d={sectorRays.map((ray) => (ray.isActive ? ray.path : '')).join('')} />
        </G>
      ))}
    </Svg>
  );
}
