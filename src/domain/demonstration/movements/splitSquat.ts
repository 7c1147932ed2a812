import { defineMovement } from '../authoring/defineMovement';
import { createRepetition } from '../authoring/keyframes';
import { createFoot, HAND_ON_HIP } from '../authoring/limbs';
import { STANDING } from '../authoring/postures';
import { createPair, type FootTarget, type Posture } from '../posture';
import type { Point3 } from '../skeleton';

/** The bottom position, which the split squat and both lunges share. The left foot is in front. */
export const SPLIT_FORM = { hipY: 0.53, hipZ: -0.04, rearHeelLift: 72, pitch: 8, spineFlexion: -4 };
type SplitForm = typeof SPLIT_FORM;

export const SPLIT_MISTAKES = {
  'insufficient-range': { hipY: 0.755, rearHeelLift: 40 },
  'torso-lean': { hipY: 0.575, pitch: 18, spineFlexion: 40 },
};

export const FRONT_FOOT = createFoot([0.12, 0, 0.54], { toeOut: 3, kneeOut: 3 });
export const REAR_FOOT = createFoot([0.12, 0, -0.48]);
export const HANDS_ON_HIPS = createPair(HAND_ON_HIP);

export function createStride(hips: Point3, left: FootTarget, right: FootTarget): Posture {
  return { ...STANDING, pivot: hips, pitch: 8, spineFlexion: -7, arms: HANDS_ON_HIPS, legs: { left, right } };
}

export function createSplitBottom({ hipY, hipZ, rearHeelLift, pitch, spineFlexion }: SplitForm): Posture {
  return {
    ...createStride([0, hipY, hipZ], FRONT_FOOT, { ...REAR_FOOT, heelLift: rearHeelLift }),
    pitch,
    spineFlexion,
    neckFlexion: -0.4 * pitch,
  };
}

export const splitSquat = defineMovement({
  camera: { yawDegrees: 66, pitchDegrees: 8 },
  form: SPLIT_FORM,
  mistakes: SPLIT_MISTAKES,
  createKeyframes: (form) =>
    createRepetition({
      start: createStride([0, 0.845, -0.03], FRONT_FOOT, { ...REAR_FOOT, heelLift: 36 }),
      end: createSplitBottom(form),
      firstPhase: 'lower',
    }),
});
