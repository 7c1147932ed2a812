import { defineMovement } from '../authoring/defineMovement';
import { createJump } from '../authoring/jump';
import { REST_EFFORT } from '../authoring/keyframes';
import { createArm, createFloorHand, createFoot } from '../authoring/limbs';
import { createPlankFoot, createStanding } from '../authoring/postures';
import { createPair, type Arm, type FootTarget, type Posture } from '../posture';
import type { Keyframe } from '../types';

const FOOT = createFoot([0.15, 0, 0.145], { toeOut: 6, kneeOut: 3 });
const FLOOR_HAND = createFloorHand(0.27, 0.64, [0.5, 0, -1]);

/** `floorWeight` is 1 with the hand planted and 0 with the arm free. */
function createSwingingArm(flexion: number, floorWeight = 0): Arm {
  return createArm({
    flexion,
    abduction: 10 + 0.08 * flexion,
    elbowFlexion: 18,
    supination: -Math.min(70, flexion),
    grip: 0.15 * (1 - floorWeight),
    target: { ...FLOOR_HAND, weight: floorWeight },
  });
}

const STANDING_TALL: Posture = { ...createStanding(FOOT), arms: createPair(createSwingingArm(0)) };
const PLANTED_ARM = createSwingingArm(100, 1);

function createPosture(
  { hipY, hipZ, pitch, spineFlexion }: Record<'hipY' | 'hipZ' | 'pitch' | 'spineFlexion', number>,
  foot: FootTarget,
  arm = PLANTED_ARM,
): Posture {
  return {
    ...STANDING_TALL,
    pivot: [0, hipY, hipZ],
    pitch,
    spineFlexion,
    neckFlexion: -14,
    arms: createPair(arm),
    legs: createPair(foot),
  };
}

const HALF_SQUAT = createPosture(
  { hipY: 0.64, hipZ: -0.08, pitch: 42, spineFlexion: 16 },
  { ...FOOT, heelLift: 6 },
  createSwingingArm(72),
);
const CROUCH = createPosture(
  { hipY: 0.5, hipZ: 0.11, pitch: 59, spineFlexion: 37 },
  { ...FOOT, heelLift: 48 },
);
const HOP = createPosture(
  { hipY: 0.72, hipZ: 0.16, pitch: 107, spineFlexion: 8 },
  createFoot([0.125, 0.2, -0.34], { heelLift: 80 }),
);
const PLANK = createPosture({ hipY: 0.43, hipZ: 0.165, pitch: 73, spineFlexion: 0 }, createPlankFoot(-0.7));
const LANDED = createPosture(
  { hipY: 0.925, hipZ: -0.02, pitch: 8, spineFlexion: 2 },
  FOOT,
  createSwingingArm(55),
);
const STOOPED = createPosture(
  { hipY: 0.945, hipZ: -0.08, pitch: 18, spineFlexion: 16 },
  FOOT,
  createSwingingArm(30),
);

const JUMP: Keyframe[] = [
  ...createJump({
    foot: FOOT,
    height: 0.2,
    arms: { takeoff: createSwingingArm(135), apex: createSwingingArm(162), landing: createSwingingArm(85) },
  }),
  { posture: LANDED, effort: 0.6, moveSeconds: 0.4 },
];

export const burpee = defineMovement({
  camera: { yawDegrees: 68, pitchDegrees: 8 },
  posterSeconds: 1.04,
  form: { start: STANDING_TALL, hop: HOP, plank: PLANK, finish: JUMP },
  mistakes: {
    'insufficient-range': {
      hop: createPosture(
        { hipY: 0.72, hipZ: 0.15, pitch: 97, spineFlexion: 24 },
        createFoot([0.125, 0.1, -0.08], { heelLift: 65 }),
      ),
      plank: createPosture(
        { hipY: 0.66, hipZ: 0.12, pitch: 95, spineFlexion: 16 },
        createFoot([0.1, 0, -0.28], { heelLift: 60 }),
      ),
    },
    'hip-sag': {
      plank: createPosture({ hipY: 0.23, hipZ: 0.2, pitch: 67, spineFlexion: -32 }, createPlankFoot(-0.7)),
    },
    'incomplete-lockout': { start: STOOPED, finish: [] },
  },
  createKeyframes: ({ start, hop, plank, finish }) => [
    { posture: start, effort: REST_EFFORT, pauseSeconds: 0.3, moveSeconds: 0.42 },
    { posture: HALF_SQUAT, effort: 0.4, moveSeconds: 0.32 },
    { posture: CROUCH, effort: 0.55, moveSeconds: 0.24 },
    { posture: hop, effort: 0.8, moveSeconds: 0.24, isPeak: true },
    { posture: plank, effort: 0.7, pauseSeconds: 0.3, moveSeconds: 0.24, isMistakePeak: true },
    { posture: hop, effort: 0.9, moveSeconds: 0.24 },
    { posture: CROUCH, effort: 0.6, moveSeconds: 0.32 },
    { posture: HALF_SQUAT, effort: 0.9, moveSeconds: finish.length > 0 ? 0.26 : 0.5 },
    ...finish,
  ],
});
