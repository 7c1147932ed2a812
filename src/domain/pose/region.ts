import type { Vector2 } from './types';

/** A rotated square in upright image pixels. */
export interface Region {
  centerX: number;
  centerY: number;
  size: number;
  rotationRadians: number;
}

const REGION_MARGIN_FACTOR = 1.25;

/** Returns the region in which the body is upright, from BlazePose's two alignment points. */
export function createBodyRegion(hipCenter: Vector2, bodyTop: Vector2): Region {
  'worklet';
  const offsetX = bodyTop.x - hipCenter.x;
  const offsetY = bodyTop.y - hipCenter.y;
  return {
    centerX: hipCenter.x,
    centerY: hipCenter.y,
    size: 2 * REGION_MARGIN_FACTOR * Math.hypot(offsetX, offsetY),
    rotationRadians: Math.atan2(offsetX, -offsetY),
  };
}

/** Converts a point given as fractions of `region` to upright image pixels. */
export function convertRegionPoint(region: Region, fractionX: number, fractionY: number): Vector2 {
  'worklet';
  const x = (fractionX - 0.5) * region.size;
  const y = (fractionY - 0.5) * region.size;
  const cosine = Math.cos(region.rotationRadians);
  const sine = Math.sin(region.rotationRadians);
  return { x: region.centerX + x * cosine - y * sine, y: region.centerY + x * sine + y * cosine };
}
