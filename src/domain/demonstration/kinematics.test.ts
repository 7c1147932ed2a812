import { createSampleTimes, DEMONSTRATION_VARIANTS } from '../../../test/demonstrationVariants';
import {
  calculateAngleBetween,
  calculateDirection,
  calculateDistance,
  calculateDotProduct,
  calculateJointAngle,
  DEGREES_PER_RADIAN,
} from '../pose/geometry';
import { MOVEMENTS } from './movementCatalogue';
import { locateBodyPoint, measureJointAngle, rotateWithBone } from './readPose';
import { BONE_SIDES, BONES, createSkeletonPose } from './skeleton';
import { DOWN, Y_AXIS, Z_AXIS } from './solver/axes';
import { solvePosture } from './solver/solvePosture';
import { createTimeline } from './timeline';

const SAMPLE_COUNT = 60;
const POSTURE_SIDES = { L: 'left', R: 'right' };

function locateJoints(pose, side, bones) {
  return bones.map((bone) => locateBodyPoint(pose, { bone }, side));
}

/** Degrees by which the segment between `bones` points forward of the down axis of `parent`. */
function measureForwardSwing(pose, side, parent, bones) {
  const direction = calculateDirection(...locateJoints(pose, side, bones));
  const [forward, down] = [Z_AXIS, DOWN].map((axis) =>
    calculateDotProduct(direction, rotateWithBone(pose, parent, side, axis)),
  );
  return Math.atan2(forward, down) * DEGREES_PER_RADIAN;
}

function measureBend(pose, side, ...bones) {
  return calculateAngleBetween(...bones.map((bone) => rotateWithBone(pose, bone, side, Y_AXIS)));
}

/** Degrees that a healthy, flexible adult reaches under load. */
const JOINT_RANGES = [
  {
    name: 'knee flexion',
    min: -5,
    max: 145,
    measureDegrees: (pose, side) => -measureForwardSwing(pose, side, 'thigh', ['shin', 'foot']),
  },
  {
    name: 'hip flexion',
    min: -35,
    max: 135,
    measureDegrees: (pose, side) => measureForwardSwing(pose, side, 'pelvis', ['thigh', 'shin']),
  },
  {
    name: 'plantar flexion',
    min: -40,
    max: 60,
    measureDegrees: (pose, side) => measureForwardSwing(pose, side, 'foot', ['shin', 'foot']),
  },
  {
    name: 'elbow flexion',
    min: 0,
    max: 150,
    measureDegrees: (pose, side) => 180 - measureJointAngle(pose, 'elbow', side),
  },
  {
    name: 'wrist bend',
    min: 0,
    max: 100,
    measureDegrees: (pose, side) =>
      180 - calculateJointAngle(...locateJoints(pose, side, ['forearm', 'hand', 'finger3_1'])),
  },
  {
    name: 'spine bend',
    min: 0,
    max: 50,
    measureDegrees: (pose, side) => measureBend(pose, side, 'pelvis', 'chest'),
  },
  {
    name: 'neck bend',
    min: 0,
    max: 50,
    measureDegrees: (pose, side) => measureBend(pose, side, 'chest', 'head'),
  },
];

const CONTACTS = [
  { bone: 'toes', isPlanted: ({ legs }, side) => legs[side].ball?.[1] === 0 && legs[side].heelLift >= 0 },
  {
    bone: 'hand',
    isPlanted: ({ arms }, side) =>
      arms[side].target?.space === 'world' && (arms[side].target.weight ?? 1) === 1,
  },
];

/** Returns the farthest that a contact moves from where it touched down. */
function measureSlide(samples, { bone, isPlanted }, side) {
  let touchdown = null;
  let maxSlide = 0;
  for (const { posture, pose } of samples) {
    const position = locateBodyPoint(pose, { bone }, side);
    touchdown = isPlanted(posture, POSTURE_SIDES[side]) ? (touchdown ?? position) : null;
    if (touchdown) maxSlide = Math.max(maxSlide, calculateDistance(touchdown, position));
  }
  return maxSlide;
}

/** Returns the largest angle in degrees through which any bone turns between two poses. */
function measureLargestTurn(first, second) {
  const cosines = BONES.map((_, bone) =>
    [0, 1, 2, 3].reduce(
      (sum, axis) => sum + first.rotations[bone * 4 + axis] * second.rotations[bone * 4 + axis],
      0,
    ),
  );
  return 2 * Math.acos(Math.min(1, ...cosines.map(Math.abs))) * DEGREES_PER_RADIAN;
}

describe.each(DEMONSTRATION_VARIANTS)('$name', ({ exerciseId, faultId }) => {
  const timeline = createTimeline(MOVEMENTS[exerciseId].createKeyframes(faultId));
  const samples = createSampleTimes(timeline.durationSeconds, SAMPLE_COUNT).map((seconds) => {
    const sample = { posture: timeline.getPosture(seconds), pose: createSkeletonPose() };
    solvePosture(sample.posture, sample.pose);
    return sample;
  });

  test('planted hands and feet slide under 1 cm', () => {
    const slides = CONTACTS.flatMap((contact) =>
      BONE_SIDES.map((side) => measureSlide(samples, contact, side)),
    );

    expect(Math.max(...slides)).toBeLessThan(0.01);
  });

  test('joints stay within human ranges', () => {
    const violations = JOINT_RANGES.flatMap(({ name, min, max, measureDegrees }) => {
      const angles = samples.flatMap(({ pose }) => BONE_SIDES.map((side) => measureDegrees(pose, side)));
      const [lowest, highest] = [Math.min(...angles), Math.max(...angles)];
      return lowest >= min && highest <= max ? [] : [`${name}: ${lowest.toFixed()} to ${highest.toFixed()}`];
    });

    expect(violations).toEqual([]);
  });

  test('no bone flips between samples', () => {
    const turns = samples.map(({ pose }, index) => measureLargestTurn(samples.at(index - 1).pose, pose));

    expect(Math.max(...turns)).toBeLessThan(60);
  });
});
