import {
  addVectors,
  calculateCrossProduct,
  calculateDirection,
  calculateDistance,
  interpolateVectors,
  normalizeVector,
  projectOntoPlane,
  scaleVector,
} from '../../pose/geometry';
import type { Vector3 } from '../../pose/types';
import type { Point3 } from '../skeleton';
import { BIND, createChildJoint, type Joint, type UnsidedBoneName } from './joint';
import {
  createAligner,
  createShortestArc,
  interpolateRotations,
  multiplyRotations,
  rotateLocally,
  type Quaternion,
} from './quaternion';

type Digit = readonly [UnsidedBoneName, UnsidedBoneName, UnsidedBoneName];

const THUMB: Digit = ['finger1_1', 'finger1_2', 'finger1_3'];
const FINGERS: Digit[] = [
  ['finger2_1', 'finger2_2', 'finger2_3'],
  ['finger3_1', 'finger3_2', 'finger3_3'],
  ['finger4_1', 'finger4_2', 'finger4_3'],
  ['finger5_1', 'finger5_2', 'finger5_3'],
];

const BIND_FINGER_AXIS = calculateDirection(BIND.hand, BIND.finger3_1);
export const BIND_PALM_AXIS = normalizeVector(
  calculateCrossProduct(calculateDirection(BIND.finger2_1, BIND.finger5_1), BIND_FINGER_AXIS),
);
/** Along a held handle, from the thumb to the little finger. */
export const BIND_HANDLE_AXIS = calculateCrossProduct(BIND_FINGER_AXIS, BIND_PALM_AXIS);

/** Converts distances toward the fingertips, out of the palm and toward the thumb to a bind-pose vector. */
function convertFromHandAxes([distal, palmar, radial]: Point3): Vector3 {
  return addVectors(
    addVectors(scaleVector(BIND_FINGER_AXIS, distal), BIND_PALM_AXIS, palmar),
    BIND_HANDLE_AXIS,
    -radial,
  );
}

export const HANDLE_OFFSET = { distal: calculateDistance(BIND.hand, BIND.finger3_1) - 0.012, palmar: 0.028 };
export const BIND_HANDLE_CENTER = addVectors(
  BIND.hand,
  convertFromHandAxes([HANDLE_OFFSET.distal, HANDLE_OFFSET.palmar, 0]),
);

/** Returns the hand's rotation for a finger direction and a palm direction. */
export const alignHand = createAligner(BIND_FINGER_AXIS, BIND_PALM_AXIS);

/** Each finger segment's angle from the palm when `grip` is 1. */
const CURL_DEGREES = [55, 140, 190];

/** The mesh is bound with spread fingers. These rotations bring them nearly parallel. */
const FINGER_ADDUCTIONS = FINGERS.map(([base, middle]) => {
  const bindAxis = calculateDirection(BIND[base], BIND[middle]);
  const direction = interpolateVectors(projectOntoPlane(bindAxis, BIND_PALM_AXIS), BIND_FINGER_AXIS, 0.85);
  return createShortestArc(bindAxis, normalizeVector(direction));
});

function createThumbRotations(directions: Point3[]): Quaternion[] {
  const baseAxis = calculateDirection(BIND.finger1_1, BIND.finger1_2);
  const tipAxis = calculateDirection(BIND.finger1_2, BIND.finger1_3);
  return directions.map((direction, segment) =>
    createShortestArc(segment === 0 ? baseAxis : tipAxis, normalizeVector(convertFromHandAxes(direction))),
  );
}

const OPEN_THUMB = createThumbRotations([
  [0.75, 0.08, 0.65],
  [0.92, -0.02, 0.35],
  [0.97, -0.02, 0.2],
]);
const CLOSED_THUMB = createThumbRotations([
  [0.55, 0.75, 0.35],
  [0.75, 0.6, -0.25],
  [0.6, 0.1, -0.8],
]);

function solveDigit(hand: Joint, digit: Digit, getRotation: (segment: number) => Quaternion): Joint[] {
  const base = createChildJoint(hand, digit[0], getRotation(0));
  const middle = createChildJoint(base, digit[1], getRotation(1));
  return [base, middle, createChildJoint(middle, digit[2], getRotation(2))];
}

/** Returns the joints of the left thumb and fingers, from flat (`grip` 0) to closed (`grip` 1). */
export function solveHand(hand: Joint, grip: number): Joint[] {
  // The thumb closes last, so that it stays clear of a surface whose edge the fingers hold.
  const thumbGrip = grip ** 3;
  const thumb = solveDigit(hand, THUMB, (segment) =>
    multiplyRotations(
      hand.rotation,
      interpolateRotations(OPEN_THUMB[segment], CLOSED_THUMB[segment], thumbGrip),
    ),
  );
  const curls = CURL_DEGREES.map((degrees) => rotateLocally(hand.rotation, BIND_HANDLE_AXIS, degrees * grip));
  const fingers = FINGERS.flatMap((digit, index) =>
    solveDigit(hand, digit, (segment) => multiplyRotations(curls[segment], FINGER_ADDUCTIONS[index])),
  );
  return thumb.concat(fingers);
}
