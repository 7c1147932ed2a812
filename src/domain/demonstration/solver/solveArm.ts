import { clampValue } from '../../math';
import {
  addVectors,
  calculateAngleBetween,
  calculateCrossProduct,
  calculateDirection,
  calculateDistance,
  interpolateVectors,
} from '../../pose/geometry';
import type { Vector3 } from '../../pose/types';
import type { Arm, HandTarget } from '../posture';
import { createVector, type Point3 } from '../skeleton';
import { DOWN, X_AXIS, Y_AXIS, Z_AXIS } from './axes';
import { BIND, createChildJoint, transformPoint, type Joint } from './joint';
import {
  createAligner,
  createShortestArc,
  IDENTITY,
  interpolateRotations,
  multiplyRotations,
  rotateLocally,
  rotateVector,
  type Quaternion,
} from './quaternion';
import { alignHand, solveHand } from './solveHand';
import type { Trunk } from './solveTrunk';
import { solveTwoBone, type LimbDirections, type LimbLengths } from './solveTwoBone';

interface ArmSolution extends LimbDirections {
  handRotation: Quaternion;
}

interface ShoulderGirdle {
  clavicle: Joint;
  scapula: Joint;
}

const ARM_LENGTHS: LimbLengths = {
  upper: calculateDistance(BIND.upperArm, BIND.forearm),
  lower: calculateDistance(BIND.forearm, BIND.hand),
};
const BIND_UPPER_AXIS = calculateDirection(BIND.upperArm, BIND.forearm);
const BIND_LOWER_AXIS = calculateDirection(BIND.forearm, BIND.hand);
const BIND_HINGE_AXIS = calculateCrossProduct(BIND_UPPER_AXIS, BIND_LOWER_AXIS);
const MEDIAL: Vector3 = { x: -1, y: 0, z: 0 };
/** A hand target sets the arm's elevation, which moves the shoulder, which changes the elevation. */
const GIRDLE_ITERATION_COUNT = 3;

const alignUpperArm = createAligner(BIND_UPPER_AXIS, BIND_HINGE_AXIS);
const alignForearm = createAligner(BIND_LOWER_AXIS, BIND_HINGE_AXIS);

function applyArmAngles(chest: Joint, arm: Arm): ArmSolution {
  const azimuth = Math.atan2(arm.abduction, arm.flexion);
  const swingAxis = { x: -Math.cos(azimuth), y: 0, z: Math.sin(azimuth) };
  const swing = rotateLocally(chest.rotation, swingAxis, Math.hypot(arm.flexion, arm.abduction));
  const upperArm = rotateLocally(swing, Y_AXIS, arm.externalRotation);
  const forearm = rotateLocally(upperArm, X_AXIS, -arm.elbowFlexion);
  const lower = rotateVector(DOWN, forearm);
  return {
    upper: rotateVector(DOWN, upperArm),
    lower,
    hinge: rotateVector(MEDIAL, upperArm),
    handRotation: alignHand(lower, rotateVector(MEDIAL, rotateLocally(forearm, Y_AXIS, arm.supination))),
  };
}

function reachHandTarget(
  trunk: Trunk,
  shoulder: Vector3,
  freeArm: ArmSolution,
  target: HandTarget,
): ArmSolution {
  const { space, weight = 1 } = target;
  const rotation = space === 'world' ? IDENTITY : trunk[space].rotation;
  const convertDirection = (direction: Point3): Vector3 => rotateVector(createVector(direction), rotation);
  const wrist =
    space === 'world' ? createVector(target.wrist) : transformPoint(trunk[space], createVector(target.wrist));
  const handRotation = alignHand(
    convertDirection(target.fingerDirection),
    convertDirection(target.palmDirection),
  );

  const freeElbow = addVectors(shoulder, freeArm.upper, ARM_LENGTHS.upper);
  const freeWrist = addVectors(freeElbow, freeArm.lower, ARM_LENGTHS.lower);
  const freePole = calculateCrossProduct(freeArm.upper, freeArm.hinge);
  const pole = interpolateVectors(freePole, convertDirection(target.elbowDirection), weight);
  return {
    ...solveTwoBone(shoulder, interpolateVectors(freeWrist, wrist, weight), pole, ARM_LENGTHS),
    handRotation: interpolateRotations(freeArm.handRotation, handRotation, weight),
  };
}

/** Scapulohumeral rhythm: the shoulder blade turns with the upper arm. More clavicle would be a shrug. */
function solveShoulderGirdle(chest: Joint, upperArmDirection: Vector3, protraction: number): ShoulderGirdle {
  const elevation = calculateAngleBetween(upperArmDirection, rotateVector(DOWN, chest.rotation));
  const girdleDegrees = clampValue((elevation - 45) * 0.36, -4, 45);
  const protracted = rotateLocally(chest.rotation, Y_AXIS, -protraction);
  const clavicle = createChildJoint(
    chest,
    'clavicle',
    rotateLocally(protracted, Z_AXIS, girdleDegrees * 0.22),
  );
  const scapulaRotation = rotateLocally(clavicle.rotation, Z_AXIS, girdleDegrees * 0.8);
  return { clavicle, scapula: createChildJoint(clavicle, 'scapula', scapulaRotation) };
}

/** Turns `rotation` without twist until it points `bindAxis` along `direction`. */
function swingRotation(rotation: Quaternion, bindAxis: Vector3, direction: Vector3): Quaternion {
  return multiplyRotations(createShortestArc(rotateVector(bindAxis, rotation), direction), rotation);
}

/** Spreads each segment's twist over its two bones, so that the skin keeps its volume. */
function createArmJoints(
  { clavicle, scapula }: ShoulderGirdle,
  solution: ArmSolution,
  grip: number,
): Joint[] {
  const { upper, lower, hinge, handRotation } = solution;
  const shoulderRotation = swingRotation(scapula.rotation, BIND_UPPER_AXIS, upper);
  const upperRotation = alignUpperArm(upper, hinge);
  const lowerRotation = alignForearm(lower, hinge);
  const wristRotation = swingRotation(handRotation, BIND_LOWER_AXIS, lower);

  const upperArm = createChildJoint(
    scapula,
    'upperArm',
    interpolateRotations(shoulderRotation, upperRotation, 0.3),
  );
  const upperArmTwist = createChildJoint(upperArm, 'upperArmTwist', upperRotation);
  const forearm = createChildJoint(
    upperArmTwist,
    'forearm',
    interpolateRotations(lowerRotation, wristRotation, 0.15),
  );
  const forearmTwist = createChildJoint(
    forearm,
    'forearmTwist',
    interpolateRotations(lowerRotation, wristRotation, 0.7),
  );
  const hand = createChildJoint(forearmTwist, 'hand', handRotation);
  return [clavicle, scapula, upperArm, upperArmTwist, forearm, forearmTwist, hand].concat(
    solveHand(hand, grip),
  );
}

/** Returns the joints of the left arm, from the clavicle to the fingertips. */
export function solveArm(trunk: Trunk, arm: Arm): Joint[] {
  const freeArm = applyArmAngles(trunk.chest, arm);
  let solution = freeArm;
  let girdle = solveShoulderGirdle(trunk.chest, freeArm.upper, arm.protraction);
  if (arm.target) {
    for (let iteration = 0; iteration < GIRDLE_ITERATION_COUNT; iteration++) {
      girdle = solveShoulderGirdle(trunk.chest, solution.upper, arm.protraction);
      solution = reachHandTarget(trunk, transformPoint(girdle.scapula, BIND.upperArm), freeArm, arm.target);
    }
  }
  return createArmJoints(girdle, solution, arm.grip);
}
