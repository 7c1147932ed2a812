import { Y_AXIS } from '../../src/domain/demonstration/solver/axes';
import {
  createRotation,
  rotateVector,
  type Quaternion,
} from '../../src/domain/demonstration/solver/quaternion';
import type { PhonePlacement } from '../../src/domain/exercises/types';
import { clampValue } from '../../src/domain/math';
import { subtractVectors } from '../../src/domain/pose/geometry';
import { LANDMARK_INDEX } from '../../src/domain/pose/landmarks';
import type { Pose, Vector3 } from '../../src/domain/pose/types';
import { getCenterPoint, type CameraView } from '../../src/domain/tracking/bodyFrame';
import { OPPOSITE_INDICES } from './locateLandmarks';

export interface CameraSetup {
  /** `side` and `oblique` show the athlete's left side. */
  view: CameraView;
  orientation: PhonePlacement['orientation'];
  /** Shows the athlete's mirror image, who faces the other way and leads with the other side. */
  isMirrored: boolean;
}

const YAW_DEGREES: Record<CameraView, number> = { front: 0, oblique: 45, side: 90 };
const LONG_SIDE_PIXELS = 640;
const SHORT_SIDE_PIXELS = 360;
/** A field of view of 65 degrees along the long side, as on a phone's front camera. */
const FOCAL_LENGTH_PIXELS = 500;
/** The space kept between the outermost landmark and the edge of the image, in metres. */
const FRAMING_MARGIN = 0.25;

const FULL_VISIBILITY = 0.99;
const OCCLUDED_ARM_VISIBILITY = 0.3;
const OCCLUDED_LEG_VISIBILITY = 0.6;
/** A limb landmark is occluded within this many metres of the line of sight through its opposite. */
const OCCLUSION_RADIUS = 0.2;

/** BlazePose reports the face and the trunk as visible from any side, and a limb behind the other as less so. */
function estimateVisibility(points: Vector3[], index: number): number {
  const isArm = index >= LANDMARK_INDEX.elbow.left && index < LANDMARK_INDEX.hip.left;
  const isLeg = index >= LANDMARK_INDEX.knee.left;
  const offset = subtractVectors(points[index], points[OPPOSITE_INDICES[index]]);
  if ((!isArm && !isLeg) || offset.z < 0.05) return FULL_VISIBILITY;
  const exposure = clampValue(Math.hypot(offset.x, offset.y) / OCCLUSION_RADIUS, 0, 1);
  const minVisibility = isArm ? OCCLUDED_ARM_VISIBILITY : OCCLUDED_LEG_VISIBILITY;
  return minVisibility + (FULL_VISIBILITY - minVisibility) * exposure;
}

/** Returns the camera's coordinate along `axis`, and the greatest z from which it sees all `points`. */
function fitAxis(points: Vector3[], axis: 'x' | 'y', sizePixels: number): { center: number; z: number } {
  const values = points.map((point) => point[axis]);
  const center = (Math.min(...values) + Math.max(...values)) / 2;
  const slope = sizePixels / 2 / FOCAL_LENGTH_PIXELS;
  const limits = points.map((point) => point.z - (Math.abs(point[axis] - center) + FRAMING_MARGIN) / slope);
  return { center, z: Math.min(...limits) };
}

/** A level pinhole camera that converts landmarks in the skeleton's axes to a pose estimate. */
export class VirtualCamera {
  readonly imageWidth: number;
  readonly imageHeight: number;
  private readonly isMirrored: boolean;
  private readonly rotation: Quaternion;
  private readonly position: Vector3;

  /** The camera stands as near as it can with every landmark list of `framedPoses` in view. */
  constructor({ view, orientation, isMirrored }: CameraSetup, framedPoses: Vector3[][]) {
    this.imageWidth = orientation === 'portrait' ? SHORT_SIDE_PIXELS : LONG_SIDE_PIXELS;
    this.imageHeight = orientation === 'portrait' ? LONG_SIDE_PIXELS : SHORT_SIDE_PIXELS;
    this.isMirrored = isMirrored;
    this.rotation = createRotation(Y_AXIS, -YAW_DEGREES[view]);

    const points = framedPoses.flatMap((landmarks) => this.convertToCameraAxes(landmarks));
    const horizontal = fitAxis(points, 'x', this.imageWidth);
    const vertical = fitAxis(points, 'y', this.imageHeight);
    this.position = { x: horizontal.center, y: vertical.center, z: Math.min(horizontal.z, vertical.z) };
  }

  projectLandmarks(landmarks: Vector3[]): Pose {
    const points = this.convertToCameraAxes(landmarks);
    const hipCenter = getCenterPoint(points, 'hip');
    return {
      landmarks: points.map((point, index) => {
        const { x, y, z } = subtractVectors(point, this.position);
        return {
          x: 0.5 + (FOCAL_LENGTH_PIXELS * x) / z / this.imageWidth,
          y: 0.5 + (FOCAL_LENGTH_PIXELS * y) / z / this.imageHeight,
          visibility: estimateVisibility(points, index),
        };
      }),
      worldLandmarks: points.map((point) => subtractVectors(point, hipCenter)),
    };
  }

  private convertToCameraAxes(landmarks: Vector3[]): Vector3[] {
    return landmarks.map((landmark, index) => {
      const { x, y, z } = rotateVector(
        this.isMirrored ? landmarks[OPPOSITE_INDICES[index]] : landmark,
        this.rotation,
      );
      return { x: this.isMirrored ? -x : x, y: -y, z: -z };
    });
  }
}
