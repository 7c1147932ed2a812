import { defineMovement } from '../authoring/defineMovement';
import { createRoundTrip } from '../authoring/keyframes';
import { createArms, createFoot } from '../authoring/limbs';
import { createStanding } from '../authoring/postures';
import type { Posture } from '../posture';

const CLOSED_FOOT_X = 0.085;
const FORM = { openFootX: 0.42, armAbduction: 167, elbowFlexion: 34 };

/** `spread` and `armLift` run from 0 to 1. `sink` lowers the hips by bending the knees. */
const PHASES = {
  closed: { spread: 0, armLift: 0, footY: 0, heelLift: 4, sink: 0.035 },
  takeoff: { spread: 0, armLift: 0.16, footY: 0, heelLift: 26, sink: 0.008 },
  flight: { spread: 0.5, armLift: 0.5, footY: 0.055, heelLift: 28, sink: 0.006 },
  landing: { spread: 1, armLift: 0.84, footY: 0, heelLift: 26, sink: 0.008 },
  open: { spread: 1, armLift: 1, footY: 0, heelLift: 4, sink: 0.045 },
};

function createPhase(
  form: typeof FORM,
  { spread, armLift, footY, heelLift, sink }: typeof PHASES.open,
): Posture {
  const footX = CLOSED_FOOT_X + (form.openFootX - CLOSED_FOOT_X) * spread;
  const toeOut = 45 * footX;
  const standing = createStanding(createFoot([footX, footY, 0.145], { heelLift, toeOut, kneeOut: toeOut }));
  return {
    ...standing,
    pivot: [0, standing.pivot[1] - sink, 0.02],
    pitch: 2,
    arms: createArms({
      flexion: 3 + 16 * armLift,
      abduction: 9 + (form.armAbduction - 9) * armLift,
      externalRotation: 80 * armLift,
      elbowFlexion: form.elbowFlexion * (0.35 + 0.65 * armLift),
      grip: 0.08,
    }),
  };
}

export const jumpingJack = defineMovement({
  camera: { yawDegrees: 16, pitchDegrees: 6 },
  posterSeconds: 0.37,
  form: FORM,
  mistakes: {
    'insufficient-range': { armAbduction: 80, elbowFlexion: 12 },
    'stance-too-narrow': { openFootX: 0.19 },
    'bent-elbows': { armAbduction: 128, elbowFlexion: 96 },
  },
  createKeyframes: (form) =>
    createRoundTrip(
      [
        { posture: createPhase(form, PHASES.closed), effort: 0.45, moveSeconds: 0.16 },
        { posture: createPhase(form, PHASES.takeoff), effort: 0.6, moveSeconds: 0.13 },
        { posture: createPhase(form, PHASES.flight), effort: 0.7, moveSeconds: 0.13 },
        { posture: createPhase(form, PHASES.landing), effort: 0.85, moveSeconds: 0.16 },
      ],
      { posture: createPhase(form, PHASES.open), effort: 1 },
    ),
});
