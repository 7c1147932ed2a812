import { defineMovement } from '../authoring/defineMovement';
import { createRepetition } from '../authoring/keyframes';
import { createArms } from '../authoring/limbs';
import { createStanding } from '../authoring/postures';
import { createSquatBottom, createSquatFoot } from './squat';

const PALMS_TOGETHER = createArms({
  grip: 0,
  protraction: 6,
  target: {
    space: 'chest',
    wrist: [0.03, 1.34, 0.3],
    elbowDirection: [0.7, -1, 0],
    fingerDirection: [-0.09, 0.8, 0.6],
    palmDirection: [-1, 0, 0],
  },
});

export const sumoSquat = defineMovement({
  camera: { yawDegrees: 22, pitchDegrees: 8 },
  mistakeYawDegrees: { 'torso-lean': 72 },
  form: { footX: 0.45, toeOut: 38, kneeOut: 42, hipY: 0.53, hipZ: -0.1, pitch: 20, spineFlexion: 0 },
  mistakes: {
    'insufficient-range': { hipY: 0.825, hipZ: -0.04, pitch: 9 },
    'knee-valgus': { kneeOut: -10, hipY: 0.58, hipZ: -0.15, pitch: 26 },
    'stance-too-narrow': { footX: 0.25, toeOut: 26, kneeOut: 28, hipZ: -0.16, pitch: 30 },
    'torso-lean': { hipY: 0.69, hipZ: -0.22, pitch: 53, spineFlexion: 22 },
  },
  createKeyframes: (form) =>
    createRepetition({
      start: { ...createStanding(createSquatFoot(form)), arms: PALMS_TOGETHER },
      end: { ...createSquatBottom(form), arms: PALMS_TOGETHER },
      firstPhase: 'lower',
    }),
});
