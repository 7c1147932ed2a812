import { MathUtils, Vector2, Vector3 } from 'three';

import type { Frame } from './fields';
import { FOREARM_FRAME, getJoint, UPPER_ARM_FRAME } from './joints';
import { calculateArmShare } from './skinWeights';

/** Flattens a part of the body's left side, so that muscles can be drawn on it as polygons. */
export interface Chart {
  /** Set when the chart's first coordinate is an angle in degrees. */
  centimetersPerDegree?: number;
  containsPoint(point: Vector3): boolean;
  projectPoint(point: Vector3): Vector2;
}

/** The centres of the leg's cross-sections, from the hip to the ankle. */
const LEG_CENTER_LINE = [
  new Vector3(0.093, 0.965, 0.033),
  getJoint('shin'),
  new Vector3(0.1745, 0.3935, -0.0075),
  getJoint('foot'),
];

function projectOntoPlane(point: Vector3): Vector2 {
  return new Vector2(point.x * 100, point.y * 100);
}

function projectOntoCylinder(lateral: number, anterior: number, axial: number): Vector2 {
  return new Vector2(MathUtils.radToDeg(Math.atan2(lateral, anterior)), axial * 100);
}

function projectOntoArm(point: Vector3, frame: Frame): Vector2 {
  const offset = point.clone().sub(frame.origin);
  return projectOntoCylinder(offset.dot(frame.lateral), offset.dot(frame.anterior), offset.dot(frame.axial));
}

function projectOntoLeg(point: Vector3): Vector2 {
  const segmentIndex = LEG_CENTER_LINE.slice(1, -1).filter((center) => point.y <= center.y).length;
  const [start, end] = LEG_CENTER_LINE.slice(segmentIndex);
  const center = start.clone().lerp(end, MathUtils.inverseLerp(start.y, end.y, point.y));
  return projectOntoCylinder(point.x - center.x, point.z - center.z, point.y);
}

export const CHARTS = {
  front: { containsPoint: ({ x, z }) => z > 0.035 && x < 0.26, projectPoint: projectOntoPlane },
  back: { containsPoint: ({ x, z }) => z < 0 && x < 0.26, projectPoint: projectOntoPlane },
  torso: {
    centimetersPerDegree: 0.24,
    containsPoint: ({ x }) => x < 0.216,
    projectPoint: ({ x, y, z }) => projectOntoCylinder(x, z - 0.025, y),
  },
  leg: {
    centimetersPerDegree: 0.13,
    containsPoint: (point) => calculateArmShare(point) <= 0.1,
    projectPoint: projectOntoLeg,
  },
  arm: {
    centimetersPerDegree: 0.1,
    containsPoint: ({ x, y }) => y > 1.1 && y < 1.56 && (x > 0.216 || (y > 1.385 && x > 0.09)),
    projectPoint: (point) => projectOntoArm(point, UPPER_ARM_FRAME),
  },
  forearm: {
    centimetersPerDegree: 0.07,
    containsPoint: ({ x }) => x > 0.3,
    projectPoint: (point) => projectOntoArm(point, FOREARM_FRAME),
  },
} satisfies Record<string, Chart>;
