import { defineMovement } from '../authoring/defineMovement';
import { createHold } from '../authoring/keyframes';
import { createArms, createFoot } from '../authoring/limbs';
import { createStanding } from '../authoring/postures';
import type { Prop } from '../types';

const WALL: Prop = { kind: 'wall', center: { x: 0, y: 0.85, z: -0.33 }, size: { x: 1, y: 1.7, z: 0.06 } };

export const wallSit = defineMovement({
  camera: { yawDegrees: 58, pitchDegrees: 12 },
  props: [WALL],
  form: { hipY: 0.53, pitch: 0, spineFlexion: 0, armFlexion: 80 },
  mistakes: {
    'insufficient-range': { hipY: 0.735 },
    'torso-lean': { pitch: 24, spineFlexion: 24, armFlexion: 108 },
  },
  createKeyframes: ({ hipY, pitch, spineFlexion, armFlexion }) =>
    createHold({
      ...createStanding(createFoot([0.15, 0, 0.385], { toeOut: 5, kneeOut: 3 })),
      pivot: [0, hipY, -0.196],
      pitch,
      spineFlexion,
      neckFlexion: -6,
      arms: createArms({
        flexion: armFlexion,
        abduction: 3,
        externalRotation: -25,
        supination: -50,
        grip: 0.08,
      }),
    }),
});
