import { defineMovement } from '../authoring/defineMovement';
import { createRoundTrip, REST_EFFORT } from '../authoring/keyframes';
import { createArms, createFoot, STRAIGHT_LEG_LENGTH } from '../authoring/limbs';
import { createStanding } from '../authoring/postures';
import type { FootTarget, Posture } from '../posture';
import { BIND } from '../solver/joint';
import { locateAnkle } from '../solver/solveLeg';

const TRAILING_FOOT = createFoot([0.14, 0, 0.145], { toeOut: 8, kneeOut: 8 });
const LEADING_FOOT = createFoot([0.86, 0, 0.145], { toeOut: 14, kneeOut: 14 });
const START = createStanding(TRAILING_FOOT);

const BOTTOM = { hipY: 0.6, hipZ: -0.21, pitch: 38, spineFlexion: 0, trailingLegLength: STRAIGHT_LEG_LENGTH };

/** Shifts the hips toward `leadingFoot` as far as the trailing leg's length allows. */
function createSideStep(form: typeof BOTTOM, leadingFoot: FootTarget): Posture {
  const { hipY, hipZ, pitch, spineFlexion, trailingLegLength } = form;
  const ankle = locateAnkle(TRAILING_FOOT);
  const legSpan = Math.sqrt(trailingLegLength ** 2 - (hipY - ankle.y) ** 2 - (hipZ - ankle.z) ** 2);
  const armLift = Math.min(1, pitch / BOTTOM.pitch);
  return {
    ...START,
    pivot: [legSpan - ankle.x + BIND.thigh.x, hipY, hipZ],
    pitch,
    spineFlexion,
    neckFlexion: -0.6 * pitch,
    arms: createArms({
      flexion: 1.6 * pitch + spineFlexion,
      abduction: 8,
      externalRotation: -19,
      elbowFlexion: 45 + 55 * armLift,
      grip: 0.8,
    }),
    legs: { left: leadingFoot, right: TRAILING_FOOT },
  };
}

const MID_STEP = createSideStep(
  { ...BOTTOM, hipY: 0.96, hipZ: -0.01, pitch: 4 },
  { ...LEADING_FOOT, ball: [0.48, 0.07, 0.16], heelLift: 6 },
);
const FOOT_STRIKE = { ...BOTTOM, hipY: 0.87, hipZ: -0.06, pitch: 13 };

export const sideLunge = defineMovement({
  camera: { yawDegrees: 20, pitchDegrees: 8 },
  alternatesSides: true,
  mistakeYawDegrees: { 'torso-lean': 66 },
  form: BOTTOM,
  mistakes: {
    'insufficient-range': { hipY: 0.83, hipZ: -0.1, pitch: 19 },
    'bent-knees': { trailingLegLength: 0.73 },
    'torso-lean': { hipY: 0.68, hipZ: -0.26, pitch: 58, spineFlexion: 22 },
  },
  createKeyframes(form) {
    // This keyframe keeps the hips on the arc of the straight trailing leg.
    const halfway = {
      ...form,
      hipY: (FOOT_STRIKE.hipY + form.hipY) / 2,
      hipZ: (FOOT_STRIKE.hipZ + form.hipZ) / 2,
      pitch: (FOOT_STRIKE.pitch + form.pitch) / 2,
      spineFlexion: form.spineFlexion / 2,
      trailingLegLength: (STRAIGHT_LEG_LENGTH + form.trailingLegLength) / 2,
    };
    return createRoundTrip(
      [
        { posture: START, effort: REST_EFFORT, pauseSeconds: 0.4, moveSeconds: 0.36 },
        { posture: MID_STEP, effort: 0.3, moveSeconds: 0.34 },
        { posture: createSideStep(FOOT_STRIKE, LEADING_FOOT), effort: 0.55, moveSeconds: 0.28 },
        { posture: createSideStep(halfway, LEADING_FOOT), effort: 0.85, moveSeconds: 0.6 },
      ],
      { posture: createSideStep(form, LEADING_FOOT), effort: 1, pauseSeconds: 0.2 },
      0.85,
    );
  },
});
