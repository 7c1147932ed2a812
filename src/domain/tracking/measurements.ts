import {
  calculateAngleBetween,
  calculateDistance,
  calculateJointAngle,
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
import { getCenterPoint, type BodyFrame } from './bodyFrame';

export interface Measurement {
  /** Landmarks that must be visible before a form rule may use the value. */
  landmarks: readonly LandmarkName[];
  usesBothSides?: boolean;
  calculateValue(body: BodyFrame, side: BodySide): number;
}

type PointSource = 'worldPoints' | 'imagePoints';

const UP: Vector3 = { x: 0, y: -1, z: 0 };

function createJointAngle(joint: JointName): Measurement {
  const landmarks = JOINT_LANDMARKS[joint];
  return {
    landmarks,
    calculateValue(body, side) {
      const [start, vertex, end] = landmarks.map((name) => body.worldPoints[LANDMARK_INDEX[name][side]]);
      return calculateJointAngle(start, vertex, end);
    },
  };
}

/** Degrees between straight up and the segment from `base` to `tip`. */
function createInclination(base: LandmarkName, tip: LandmarkName, source: PointSource): Measurement {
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

function createWidthRatio(numerator: LandmarkName, denominator: LandmarkName): Measurement {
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
function createHipDeviation(support: LandmarkName): Measurement {
  const landmarks = ['shoulder', 'hip', support] as const;
  return {
    landmarks,
    calculateValue(body) {
      const [shoulder, hip, end] = landmarks.map((name) => getCenterPoint(body.imagePoints, name));
      const lineY = shoulder.y + ((end.y - shoulder.y) * (hip.x - shoulder.x)) / (end.x - shoulder.x);
      return Math.sign(hip.y - lineY) * (180 - calculateJointAngle(shoulder, hip, end));
    },
  };
}

function combineSides(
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

export const MEASUREMENTS = {
  kneeAngle: createJointAngle('knee'),
  hipAngle: createJointAngle('hip'),
  elbowAngle: createJointAngle('elbow'),
  shoulderAngle: createJointAngle('shoulder'),
  minKneeAngle: combineSides(createJointAngle('knee'), Math.min),
  maxKneeAngle: combineSides(createJointAngle('knee'), Math.max),
  shoulderAsymmetry: combineSides(createJointAngle('shoulder'), (own, opposite) => opposite - own),
  torsoInclination: createInclination('hip', 'shoulder', 'worldPoints'),
  imageTorsoInclination: createInclination('hip', 'shoulder', 'imagePoints'),
  kneeToAnkleWidth: createWidthRatio('knee', 'ankle'),
  ankleToShoulderWidth: createWidthRatio('ankle', 'shoulder'),
  hipDeviation: createHipDeviation('ankle'),
  kneelingHipDeviation: createHipDeviation('knee'),
} satisfies Record<string, Measurement>;

export type MeasurementId = keyof typeof MEASUREMENTS;
