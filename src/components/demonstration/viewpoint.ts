import type { CameraAngle } from '../../domain/demonstration/types';
import { clampValue } from '../../domain/math';

export interface Viewpoint extends CameraAngle {
  zoom: number;
  /** The top left corner of the zoomed view, as fractions of the whole view. */
  cropX: number;
  cropY: number;
}

export type PresetViewpoints = Record<'front' | 'side', Viewpoint>;

const MAX_ZOOM = 3;
const MAX_PITCH_DEGREES = 70;
const DEGREES_PER_POINT = 0.6;
const SNAP_DEGREES = 0.2;

export function createViewpoint({ yawDegrees, pitchDegrees }: CameraAngle): Viewpoint {
  return { yawDegrees, pitchDegrees, zoom: 1, cropX: 0, cropY: 0 };
}

/** The legs of a supine figure would hide its trunk, so its front view looks down. */
export function createPresetViewpoints(isSupine: boolean): PresetViewpoints {
  return {
    front: createViewpoint({ yawDegrees: 0, pitchDegrees: isSupine ? 62 : 8 }),
    side: createViewpoint({ yawDegrees: 90, pitchDegrees: 6 }),
  };
}

/** Turns the figure with a drag of `deltaX` and `deltaY` points. The camera never goes below the floor. */
export function orbitViewpoint(viewpoint: Viewpoint, deltaX: number, deltaY: number): Viewpoint {
  return {
    ...viewpoint,
    yawDegrees: viewpoint.yawDegrees - deltaX * DEGREES_PER_POINT,
    pitchDegrees: clampValue(viewpoint.pitchDegrees + (deltaY * DEGREES_PER_POINT) / 2, 0, MAX_PITCH_DEGREES),
  };
}

/** Multiplies the zoom by `scale` around a focal point, given as fractions of the view's size. */
export function zoomViewpoint(
  viewpoint: Viewpoint,
  scale: number,
  focalX: number,
  focalY: number,
): Viewpoint {
  const zoom = clampValue(viewpoint.zoom * scale, 1, MAX_ZOOM);
  const cropShrinkage = 1 / viewpoint.zoom - 1 / zoom;
  return {
    ...viewpoint,
    zoom,
    cropX: clampValue(viewpoint.cropX + focalX * cropShrinkage, 0, 1 - 1 / zoom),
    cropY: clampValue(viewpoint.cropY + focalY * cropShrinkage, 0, 1 - 1 / zoom),
  };
}

/** Turns `fraction` of the shorter way toward `target`, and returns `target` itself on arrival. */
export function approachViewpoint(current: Viewpoint, target: Viewpoint, fraction: number): Viewpoint {
  const fullYawDelta = target.yawDegrees - current.yawDegrees;
  const yawDelta = fullYawDelta - 360 * Math.round(fullYawDelta / 360);
  const pitchDelta = target.pitchDegrees - current.pitchDegrees;
  if (Math.hypot(yawDelta, pitchDelta) < SNAP_DEGREES) return target;
  return {
    ...target,
    yawDegrees: current.yawDegrees + yawDelta * fraction,
    pitchDegrees: current.pitchDegrees + pitchDelta * fraction,
  };
}
