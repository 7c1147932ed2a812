import { defineMovement } from '../authoring/defineMovement';
import { createRepetition } from '../authoring/keyframes';
import { createArms, createFoot } from '../authoring/limbs';
import { createStanding } from '../authoring/postures';
import type { FootTarget, Posture } from '../posture';

export const SQUAT_FORM = {
  footX: 0.24,
  toeOut: 20,
  kneeOut: 21,
  hipY: 0.45,
  hipZ: -0.2,
  pitch: 36,
  spineFlexion: 0,
};
type SquatForm = typeof SQUAT_FORM;

export const SQUAT_MISTAKES = {
  'insufficient-range': { hipY: 0.845, hipZ: -0.12, pitch: 20 },
  'knee-valgus': { kneeOut: -9, hipY: 0.52 },
  'torso-lean': { hipY: 0.58, hipZ: -0.28, pitch: 52, spineFlexion: 26 },
  'stance-too-wide': { footX: 0.45, hipY: 0.5, hipZ: -0.22, kneeOut: 30 },
};

export const SQUAT_MISTAKE_YAWS = { 'knee-valgus': 10, 'stance-too-wide': 14, 'torso-lean': 78 };

export function createSquatFoot({ footX, toeOut }: SquatForm): FootTarget {
  return createFoot([footX, 0, 0.14], { toeOut, kneeOut: toeOut });
}

/** Returns the bottom of a squat, with the arms level in front as a counterweight. */
export function createSquatBottom(form: SquatForm): Posture {
  const chestPitch = form.pitch + form.spineFlexion;
  return {
    ...createStanding({ ...createSquatFoot(form), kneeOut: form.kneeOut }),
    pivot: [0, form.hipY, form.hipZ],
    pitch: form.pitch,
    spineFlexion: form.spineFlexion,
    neckFlexion: -0.6 * form.pitch,
    arms: createArms({
      flexion: Math.min(82 + chestPitch, 125),
      abduction: 2,
      externalRotation: -25,
      supination: -50,
      protraction: 10,
      grip: 0.08,
    }),
  };
}

export const squat = defineMovement({
  camera: { yawDegrees: 68, pitchDegrees: 8 },
  mistakeYawDegrees: SQUAT_MISTAKE_YAWS,
  form: SQUAT_FORM,
  mistakes: SQUAT_MISTAKES,
  createKeyframes: (form) =>
    createRepetition({
      start: createStanding(createSquatFoot(form)),
      end: createSquatBottom(form),
      firstPhase: 'lower',
    }),
});
