import { defineMovement } from '../authoring/defineMovement';
import { createRoundTrip } from '../authoring/keyframes';
import { createArm, createFoot } from '../authoring/limbs';
import { createStanding, leanTrunk } from '../authoring/postures';
import { createPair, type Arm, type Posture } from '../posture';

const FOOT = createFoot([0.115, 0, 0.145], { heelLift: 14, toeOut: 3, kneeOut: 3 });
const SUPPORT_FOOT = { ...FOOT, heelLift: 30 };

function createRunningArm(flexion: number): Arm {
  return createArm({ flexion, abduction: 12, externalRotation: -12, elbowFlexion: 88, grip: 0.75 });
}

export const highKnees = defineMovement({
  camera: { yawDegrees: 58, pitchDegrees: 6 },
  alternatesSides: true,
  form: { footY: 0.47, footZ: 0.4, lean: 2 },
  mistakes: {
    'insufficient-range': { footY: 0.13, footZ: 0.22 },
    'torso-lean': { lean: -24, footY: 0.52, footZ: 0.54 },
  },
  createKeyframes({ footY, footZ, lean }) {
    const bothFeetDown = { ...leanTrunk(createStanding(FOOT), lean), arms: createPair(createRunningArm(2)) };
    const kneeUp: Posture = {
      ...leanTrunk(createStanding(SUPPORT_FOOT), lean),
      arms: { left: createRunningArm(-36), right: createRunningArm(42) },
      legs: { left: { ...FOOT, ball: [FOOT.ball[0], footY, footZ], heelLift: 32 }, right: SUPPORT_FOOT },
    };
    return createRoundTrip([{ posture: bothFeetDown, effort: 0.65, moveSeconds: 0.24 }], {
      posture: kneeUp,
      effort: 1,
    });
  },
});
