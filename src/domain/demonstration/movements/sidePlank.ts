import { DEGREES_PER_RADIAN } from '../../pose/geometry';
import { defineMovement } from '../authoring/defineMovement';
import { fitElbowToFloor } from '../authoring/fitPosture';
import { createHold } from '../authoring/keyframes';
import { createArm, createFloorHand, HAND_ON_HIP, STRAIGHT_LEG_LENGTH } from '../authoring/limbs';
import { STANDING } from '../authoring/postures';
import { MAT } from '../authoring/props';
import type { LegAngles, Posture } from '../posture';
import type { Prop } from '../types';

const CROSSWISE_MAT: Prop = {
  ...MAT,
  center: { ...MAT.center, z: 0.14 },
  size: { x: MAT.size.z, y: MAT.size.y, z: MAT.size.x },
};
/** Brings the feet together, one on top of the other. */
const STACKING_ADDUCTION = 3.4;

function createStraightLeg(hipAbduction: number): LegAngles {
  return {
    hipFlexion: 1,
    hipAbduction: hipAbduction - STACKING_ADDUCTION,
    kneeFlexion: 3,
    plantarFlexion: 0,
  };
}

/** Lies on the left forearm, facing +Z. `hipBend` is shared between the hips and the spine. */
function createSidePlank(legRoll: number, hipBend: number, wristX: number): Posture {
  const hipTilt = 0.55 * hipBend;
  const radians = hipTilt / DEGREES_PER_RADIAN;
  return {
    ...STANDING,
    // Steeper legs roll the lower foot onto its edge, which lifts the ankles.
    pivot: [-0.8, 0.112 + 0.0004 * hipBend, 0],
    pivotOffset: [STRAIGHT_LEG_LENGTH * Math.sin(radians), -STRAIGHT_LEG_LENGTH * Math.cos(radians), 0],
    roll: -legRoll - hipTilt,
    spineSideBend: -0.78 * hipBend,
    arms: {
      left: createArm({ grip: 0, target: createFloorHand(wristX, 0.29, [0, -1, -1]) }),
      right: HAND_ON_HIP,
    },
    legs: { left: createStraightLeg(hipTilt), right: createStraightLeg(-hipTilt) },
  };
}

export const sidePlank = defineMovement({
  camera: { yawDegrees: 24, pitchDegrees: 12 },
  props: [CROSSWISE_MAT],
  form: { hipBend: 0, wristX: 0.6 },
  mistakes: {
    'hip-sag': { hipBend: -24, wristX: 0.63 },
    'hip-pike': { hipBend: 38, wristX: 0.54 },
  },
  createKeyframes: ({ hipBend, wristX }) =>
    createHold(
      fitElbowToFloor([78 - 0.35 * hipBend, 45], (legRoll) => createSidePlank(legRoll, hipBend, wristX)),
    ),
});
