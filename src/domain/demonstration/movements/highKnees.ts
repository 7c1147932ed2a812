import { defineMovement } from '../authoring/defineMovement';
import { createRoundTrip } from '../authoring/keyframes';
import { createArm, createFoot } from '../authoring/limbs';
import { createStanding, leanTrunk } from '../authoring/postures';
import type { Arm, Posture } from '../posture';

const FOOT_X = 0.115;
const FOOT_Z = 0.145;
/** `bounce` is 1 for a run on the balls of the feet and 0 for a flat-footed march. */
const FORM = { footLift: 0.44, footReach: 0.27, lean: 2, bounce: 1 };

/** `drive` is the left knee's progress from 0 to 1. The other values describe the right leg. */
const PHASES = {
  flight: { drive: 0, footY: 0.045, heelLift: 30, sink: 0.025 },
  touchdown: { drive: 0.35, footY: 0, heelLift: 28, sink: 0.008 },
  support: { drive: 1, footY: 0, heelLift: 12, sink: 0.018 },
};

function createRunningArm(flexion: number): Arm {
  return createArm({ flexion, abduction: 13, externalRotation: -6, elbowFlexion: 92, grip: 0.75 });
}

function createPhase(
  { footLift, footReach, lean, bounce }: typeof FORM,
  phase: typeof PHASES.flight,
): Posture {
  const { drive } = phase;
  const right = createFoot([FOOT_X, bounce * phase.footY, FOOT_Z], { heelLift: bounce * phase.heelLift });
  const left = createFoot([FOOT_X, right.ball[1] + footLift * drive, FOOT_Z + footReach * drive], {
    heelLift: Math.max(right.heelLift, 30 * drive),
  });
  const standing = createStanding(right);
  return {
    ...leanTrunk({ ...standing, pivot: [0, standing.pivot[1] - bounce * phase.sink, 0.02] }, lean),
    arms: { left: createRunningArm(-38 * drive), right: createRunningArm(42 * drive) },
    legs: { left, right },
  };
}

export const highKnees = defineMovement({
  camera: { yawDegrees: 58, pitchDegrees: 6 },
  alternatesSides: true,
  mistakeYawDegrees: { 'torso-lean': 82, 'insufficient-range': 82 },
  form: FORM,
  mistakes: {
    'insufficient-range': { footLift: 0.12, footReach: 0.1 },
    'torso-lean': { lean: -24, footLift: 0.49, footReach: 0.4 },
    'slow-tempo': { bounce: 0 },
  },
  createKeyframes: (form) =>
    createRoundTrip(
      [
        { posture: createPhase(form, PHASES.flight), effort: 0.65, moveSeconds: 0.07 },
        { posture: createPhase(form, PHASES.touchdown), effort: 0.75, moveSeconds: 0.16 },
      ],
      { posture: createPhase(form, PHASES.support), effort: 1 },
    ),
});
