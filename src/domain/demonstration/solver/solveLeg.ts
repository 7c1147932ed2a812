import { clampValue } from '../../math';
import {
  addVectors,
  calculateCrossProduct,
  calculateDirection,
  calculateDistance,
  subtractVectors,
} from '../../pose/geometry';
import type { Vector3 } from '../../pose/types';
import type { FootTarget, Leg, LegAngles } from '../posture';
import { createVector } from '../skeleton';
import { DOWN, X_AXIS, Y_AXIS, Z_AXIS } from './axes';
import { BIND, createChildJoint, transformPoint, type Joint } from './joint';
import { createAligner, createRotation, rotateLocally, rotateVector, type Quaternion } from './quaternion';
import { solveTwoBone, type LimbDirections, type LimbLengths } from './solveTwoBone';

interface LegSolution extends LimbDirections {
  footRotation: Quaternion;
  toesRotation: Quaternion;
}

export const LEG_LENGTHS: LimbLengths = {
  upper: calculateDistance(BIND.thigh, BIND.shin),
  lower: calculateDistance(BIND.shin, BIND.foot),
};

const BIND_BALL: Vector3 = { ...BIND.toes, y: 0 };
const BIND_HEEL: Vector3 = { x: BIND.foot.x, y: 0, z: -0.025 };
/** The height of the ball of the foot at which bent toes have straightened. */
const TOE_RELEASE_HEIGHT = 0.09;

const alignThigh = createAligner(calculateDirection(BIND.thigh, BIND.shin), X_AXIS);
const alignShin = createAligner(calculateDirection(BIND.shin, BIND.foot), X_AXIS);

export function locateAnkle({ ball, heelLift, toeOut }: FootTarget): Vector3 {
  const heading = createRotation(Y_AXIS, toeOut);
  const bindPivot = heelLift < 0 ? BIND_HEEL : BIND.toes;
  const pivot = addVectors(createVector(ball), rotateVector(subtractVectors(bindPivot, BIND_BALL), heading));
  const footRotation = rotateLocally(heading, X_AXIS, heelLift);
  return addVectors(pivot, rotateVector(subtractVectors(BIND.foot, bindPivot), footRotation));
}

function reachFootTarget(pelvis: Joint, foot: FootTarget): LegSolution {
  const hip = transformPoint(pelvis, BIND.thigh);
  const ankle = locateAnkle(foot);
  const axis = calculateDirection(hip, ankle);
  const pole = rotateVector(calculateCrossProduct(axis, X_AXIS), createRotation(axis, -foot.kneeOut));
  const heading = createRotation(Y_AXIS, foot.toeOut);
  const toeRelease = foot.heelLift < 0 ? 1 : clampValue(foot.ball[1] / TOE_RELEASE_HEIGHT, 0, 1);
  return {
    ...solveTwoBone(hip, ankle, pole, LEG_LENGTHS),
    footRotation: rotateLocally(heading, X_AXIS, foot.heelLift),
    toesRotation: rotateLocally(heading, X_AXIS, foot.heelLift * toeRelease),
  };
}

function applyLegAngles(pelvis: Joint, leg: LegAngles): LegSolution {
  const thigh = rotateLocally(
    rotateLocally(pelvis.rotation, X_AXIS, -leg.hipFlexion),
    Z_AXIS,
    leg.hipAbduction,
  );
  const shin = rotateLocally(thigh, X_AXIS, leg.kneeFlexion);
  const footRotation = rotateLocally(shin, X_AXIS, leg.plantarFlexion);
  return {
    upper: rotateVector(DOWN, thigh),
    lower: rotateVector(DOWN, shin),
    hinge: rotateVector(X_AXIS, thigh),
    footRotation,
    toesRotation: footRotation,
  };
}

/** Returns the joints of the left leg. */
export function solveLeg(pelvis: Joint, leg: Leg): Joint[] {
  const solution = 'ball' in leg ? reachFootTarget(pelvis, leg) : applyLegAngles(pelvis, leg);
  const thigh = createChildJoint(pelvis, 'thigh', alignThigh(solution.upper, solution.hinge));
  const shin = createChildJoint(thigh, 'shin', alignShin(solution.lower, solution.hinge));
  const foot = createChildJoint(shin, 'foot', solution.footRotation);
  return [thigh, shin, foot, createChildJoint(foot, 'toes', solution.toesRotation)];
}
