import { BODY_SIDES } from '../pose/landmarks';
import type { BodySide } from '../pose/types';
import { getVisibility, MIN_VISIBILITY, type BodyFrame } from './bodyFrame';
import {
  ARM_IMAGE_HEIGHT,
  CHEST_DIRECTION,
  combineSides,
  createAnkleSeparation,
  createHeight,
  createHipDeviation,
  createInclination,
  createJointAngle,
  createWidthRatio,
  ELBOW_FORWARD_OFFSET,
  selectSmallest,
  SIGNED_TORSO_LEAN,
  type Measurement,
} from './measurementFactories';

const kneeAngle = createJointAngle('knee');
const hipAngle = createJointAngle('hip');
const elbowAngle = createJointAngle('elbow');
const shoulderAngle = createJointAngle('shoulder');
const thighInclination = createInclination('knee', 'hip');

const calculateDeficit = (own: number, opposite: number): number => opposite - own;
const calculateDifference = (own: number, opposite: number): number => Math.abs(opposite - own);

/** Everything that a signal, a posture condition or a form rule can read from one frame. */
export const MEASUREMENTS = {
  // Joint angles in degrees. A straight joint is 180.
  kneeAngle,
  hipAngle,
  elbowAngle,
  shoulderAngle,
  minKneeAngle: combineSides(kneeAngle, Math.min),
  maxKneeAngle: combineSides(kneeAngle, Math.max),
  meanKneeAngle: combineSides(kneeAngle, (own, opposite) => (own + opposite) / 2),
  // World landmarks understate a bent elbow. The image angle is reliable when the straight arm is vertical.
  apparentElbowAngle: selectSmallest(elbowAngle, createJointAngle('elbow', 'imagePoints')),

  // Differences between the sides, in degrees.
  shoulderAsymmetry: combineSides(shoulderAngle, calculateDeficit),
  elbowAsymmetry: combineSides(elbowAngle, calculateDeficit),
  hipAsymmetry: combineSides(hipAngle, calculateDeficit),
  kneeDifference: combineSides(kneeAngle, calculateDifference),
  thighDifference: combineSides(thighInclination, calculateDifference),

  // Degrees from each segment's direction in a person who stands with the arms down.
  torsoInclination: createInclination('hip', 'shoulder'),
  imageTorsoInclination: createInclination('hip', 'shoulder', 'imagePoints'),
  bodyInclination: createInclination('ankle', 'shoulder'),
  headInclination: createInclination('hip', 'ear'),
  thighInclination,
  maxThighInclination: combineSides(thighInclination, Math.max),
  legInclination: createInclination('ankle', 'hip'),
  upperArmElevation: createInclination('elbow', 'shoulder'),
  forearmElevation: createInclination('wrist', 'elbow'),
  armElevation: createInclination('wrist', 'shoulder'),

  // Distances in torso lengths.
  hipHeight: combineSides(createHeight('hip', 'ankle'), Math.max),
  wristHeight: createHeight('wrist', 'ankle'),
  wristAboveShoulder: createHeight('wrist', 'shoulder'),
  supportHeight: combineSides(createHeight('shoulder', 'elbow'), Math.max),
  elbowForwardOffset: ELBOW_FORWARD_OFFSET,
  stanceWidth: createAnkleSeparation('lateral'),
  strideLength: createAnkleSeparation('forward'),

  // Ratios of image widths.
  kneeToAnkleWidth: createWidthRatio('knee', 'ankle'),
  ankleToShoulderWidth: createWidthRatio('ankle', 'shoulder'),

  hipDeviation: createHipDeviation('ankle'),
  kneelingHipDeviation: createHipDeviation('knee'),
  signedTorsoLean: SIGNED_TORSO_LEAN,
  chestDirection: CHEST_DIRECTION,
  armImageHeight: ARM_IMAGE_HEIGHT,
} satisfies Record<string, Measurement>;

export type MeasurementId = keyof typeof MEASUREMENTS;

/** Returns NaN when the camera cannot see a landmark that the measurement needs. */
export function readVisibleMeasurement(
  measurementId: MeasurementId,
  body: BodyFrame,
  side: BodySide,
): number {
  const { landmarks, usesBothSides, calculateValue } = MEASUREMENTS[measurementId];
  const isVisible = (usesBothSides ? BODY_SIDES : [side]).every((requiredSide) =>
    landmarks.every((name) => getVisibility(body, name, requiredSide) >= MIN_VISIBILITY),
  );
  return isVisible ? calculateValue(body, side) : NaN;
}
