import {
  calculateAngleBetween,
  calculateCrossProduct,
  calculateDistance,
  calculateDotProduct,
  calculateJointAngle,
  DEGREES_PER_RADIAN,
  normalizeVector,
  subtractVectors,
} from '../pose/geometry';
import {
  getOppositeSide,
  JOINT_LANDMARKS,
  LANDMARK_INDEX,
  type JointName,
  type LandmarkName,
} from '../pose/landmarks';
import type { BodySide, Vector3 } from '../pose/types';
import { calculateLateralAxis, getCenterPoint, type BodyFrame } from './bodyFrame';

export interface Measurement {
  /** Landmarks that must be visible before a form rule may use the value. */
  landmarks: readonly LandmarkName[];
  usesBothSides?: boolean;
  calculateValue(body: BodyFrame, side: BodySide): number;
}

type PointSource = 'worldPoints' | 'imagePoints';

const UP: Vector3 = { x: 0, y: -1, z: 0 };
/** A body whose depth exceeds its width in the image by this ratio is too foreshortened to measure in 2D. */
const HEAD_ON_DEPTH_RATIO = 2.5;

export function createJointAngle(joint: JointName, source: PointSource = 'worldPoints'): Measurement {
  const landmarks = JOINT_LANDMARKS[joint];
  return {
    landmarks,
    calculateValue(body, side) {
      const [start, vertex, end] = landmarks.map((name) => body[source][LANDMARK_INDEX[name][side]]);
      return calculateJointAngle(start, vertex, end);
    },
  };
}

/** Degrees between straight up and the segment from `base` to `tip`. */
export function createInclination(
  base: LandmarkName,
  tip: LandmarkName,
  source: PointSource = 'worldPoints',
): Measurement {
  return {
    landmarks: [base, tip],
    calculateValue(body, side) {
      const points = body[source];
      return calculateAngleBetween(
        subtractVectors(points[LANDMARK_INDEX[tip][side]], points[LANDMARK_INDEX[base][side]]),
        UP,
      );
    },
  };
}

export function createWidthRatio(numerator: LandmarkName, denominator: LandmarkName): Measurement {
  const calculateWidth = (body: BodyFrame, name: LandmarkName): number =>
    calculateDistance(
      body.imagePoints[LANDMARK_INDEX[name].left],
      body.imagePoints[LANDMARK_INDEX[name].right],
    );
  return {
    landmarks: [numerator, denominator],
    usesBothSides: true,
    calculateValue: (body) => calculateWidth(body, numerator) / calculateWidth(body, denominator),
  };
}

/** Degrees of bend in the line from the shoulder through the hip to `support`. Positive when the hip sags. */
export function createHipDeviation(support: LandmarkName): Measurement {
  const landmarks = ['shoulder', 'hip', support] as const;
  return {
    landmarks,
    calculateValue(body) {
      const worldLine = landmarks.map((name) => getCenterPoint(body.worldPoints, name));
      const { x, z } = subtractVectors(worldLine[2], worldLine[0]);
      const isHeadOn = Math.abs(z) > HEAD_ON_DEPTH_RATIO * Math.abs(x);
      const [shoulder, hip, end] = isHeadOn
        ? worldLine
        : landmarks.map((name) => getCenterPoint(body.imagePoints, name));
      const direction = normalizeVector(subtractVectors(end, shoulder));
      const lineY = shoulder.y + direction.y * calculateDotProduct(subtractVectors(hip, shoulder), direction);
      return Math.sign(hip.y - lineY) * (180 - calculateJointAngle(shoulder, hip, end));
    },
  };
}

function calculateTorsoLength({ worldPoints }: BodyFrame): number {
  return calculateDistance(getCenterPoint(worldPoints, 'shoulder'), getCenterPoint(worldPoints, 'hip'));
}

/** Height of `upper` above `lower`, in torso lengths. */
export function createHeight(upper: LandmarkName, lower: LandmarkName): Measurement {
  return {
    landmarks: [upper, lower],
    calculateValue(body, side) {
      const { worldPoints } = body;
      return (
        (worldPoints[LANDMARK_INDEX[lower][side]].y - worldPoints[LANDMARK_INDEX[upper][side]].y) /
        calculateTorsoLength(body)
      );
    },
  };
}

/** Returns the unit vector that points out of the chest. */
function calculateChestNormal({ worldPoints }: BodyFrame): Vector3 {
  const spine = subtractVectors(getCenterPoint(worldPoints, 'shoulder'), getCenterPoint(worldPoints, 'hip'));
  return normalizeVector(calculateCrossProduct(calculateLateralAxis(worldPoints), spine));
}

/** Distance of the elbow in front of the chest, in torso lengths. */
export const ELBOW_FORWARD_OFFSET: Measurement = {
  landmarks: ['elbow', 'shoulder'],
  calculateValue(body, side) {
    const { elbow, shoulder } = LANDMARK_INDEX;
    const upperArm = subtractVectors(body.worldPoints[elbow[side]], body.worldPoints[shoulder[side]]);
    return calculateDotProduct(upperArm, calculateChestNormal(body)) / calculateTorsoLength(body);
  },
};

/** Horizontal distance between the ankles, across or along the direction that the body faces, in torso lengths. */
export function createAnkleSeparation(axis: 'lateral' | 'forward'): Measurement {
  return {
    landmarks: ['ankle'],
    usesBothSides: true,
    calculateValue(body) {
      const { worldPoints } = body;
      const { x, z } = calculateLateralAxis(worldPoints);
      const direction = axis === 'lateral' ? { x, y: 0, z } : { x: z, y: 0, z: -x };
      const separation = subtractVectors(
        worldPoints[LANDMARK_INDEX.ankle.left],
        worldPoints[LANDMARK_INDEX.ankle.right],
      );
      return Math.abs(calculateDotProduct(separation, direction)) / calculateTorsoLength(body);
    },
  };
}

/** Degrees between straight up and the direction that the chest faces: 0 on the back, 180 face down. */
export const CHEST_DIRECTION: Measurement = {
  landmarks: ['shoulder', 'hip'],
  calculateValue: (body) => calculateAngleBetween(calculateChestNormal(body), UP),
};

export function combineSides(
  measurement: Measurement,
  combineValues: (own: number, opposite: number) => number,
): Measurement {
  return {
    landmarks: measurement.landmarks,
    usesBothSides: true,
    calculateValue: (body, side) =>
      combineValues(
        measurement.calculateValue(body, side),
        measurement.calculateValue(body, getOppositeSide(side)),
      ),
  };
}

export function selectSmallest(first: Measurement, second: Measurement): Measurement {
  return {
    landmarks: first.landmarks,
    calculateValue: (body, side) =>
      Math.min(first.calculateValue(body, side), second.calculateValue(body, side)),
  };
}

/**
 * Mean image height of the shoulder and the wrist, in pixels. The sign of its change separates movements
 * with the same joint angles: a pull-up raises the body where a press lowers the hands.
 */
export const ARM_IMAGE_HEIGHT: Measurement = {
  landmarks: ['shoulder', 'wrist'],
  calculateValue: ({ imagePoints }, side) =>
    -(imagePoints[LANDMARK_INDEX.shoulder[side]].y + imagePoints[LANDMARK_INDEX.wrist[side]].y) / 2,
};

/** Degrees that the torso leans toward the image's right, so that a swing through upright has its full range. */
export const SIGNED_TORSO_LEAN: Measurement = {
  landmarks: ['shoulder', 'hip'],
  calculateValue({ imagePoints }) {
    const { x, y } = subtractVectors(
      getCenterPoint(imagePoints, 'shoulder'),
      getCenterPoint(imagePoints, 'hip'),
    );
    return Math.atan2(x, -y) * DEGREES_PER_RADIAN;
  },
};
