import type { Vector2 } from '../pose/types';

export type Line = [start: Vector2, end: Vector2];

export interface Circle extends Vector2 {
  radius: number;
}

const ARC_STEP_RADIANS = Math.PI / 12;

export function measureDistance(a: Vector2, b: Vector2): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Returns radians. */
export function measureDirection(origin: Vector2, target: Vector2): number {
  return Math.atan2(target.y - origin.y, target.x - origin.x);
}

function getPointOnCircle({ x, y, radius }: Circle, radians: number): Vector2 {
  return { x: x + radius * Math.cos(radians), y: y + radius * Math.sin(radians) };
}

/** Approximates an arc with lines, so that it can be clipped like any other line. */
export function createArcLines(circle: Circle, startRadians: number, sweepRadians: number): Line[] {
  const lineCount = Math.ceil(Math.abs(sweepRadians) / ARC_STEP_RADIANS);
  const getPoint = (index: number): Vector2 =>
    getPointOnCircle(circle, startRadians + (sweepRadians * index) / lineCount);
  return Array.from({ length: lineCount }, (_, index) => [getPoint(index), getPoint(index + 1)]);
}

/** Returns the parts of the line that lie outside `circle`. */
export function subtractCircle([start, end]: Line, circle: Circle): Line[] {
  const length = measureDistance(start, end);
  if (length === 0) return measureDistance(start, circle) < circle.radius ? [] : [[start, end]];
  const direction = { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
  const getPoint = (offset: number): Vector2 => ({
    x: start.x + direction.x * offset,
    y: start.y + direction.y * offset,
  });

  const nearestOffset = (circle.x - start.x) * direction.x + (circle.y - start.y) * direction.y;
  const nearestDistance = measureDistance(getPoint(nearestOffset), circle);
  if (nearestDistance >= circle.radius) return [[start, end]];
  const halfChord = Math.sqrt(circle.radius ** 2 - nearestDistance ** 2);
  const entryOffset = nearestOffset - halfChord;
  const exitOffset = nearestOffset + halfChord;

  const lines: Line[] = [];
  if (entryOffset > 0) lines.push([start, getPoint(Math.min(entryOffset, length))]);
  if (exitOffset < length) lines.push([getPoint(Math.max(exitOffset, 0)), end]);
  return lines;
}

export function formatSvgPath(lines: Line[]): string {
  const formatPoint = ({ x, y }: Vector2): string => `${x.toFixed(1)} ${y.toFixed(1)}`;
  return lines.map(([start, end]) => `M${formatPoint(start)}L${formatPoint(end)}`).join('');
}
