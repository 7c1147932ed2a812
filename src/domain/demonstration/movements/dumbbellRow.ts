import { defineMovement } from '../authoring/defineMovement';
import { createRepetition } from '../authoring/keyframes';
import { createArms } from '../authoring/limbs';
import { STANDING } from '../authoring/postures';
import type { Posture } from '../posture';

/** `pullDegrees` is the upper arm's angle behind vertical. The forearm stays nearly vertical. */
function createRow(pitch: number, pullDegrees: number): Posture {
  return {
    ...STANDING,
    pivot: [0, 0.96 - 0.001 * pitch, -0.003 * pitch],
    pitch,
    neckFlexion: -0.2 * pitch,
    arms: createArms({
      flexion: pitch - pullDegrees - 3,
      abduction: 9 + 0.1 * pullDegrees,
      externalRotation: 0,
      elbowFlexion: 1.13 * pullDegrees + 9,
      protraction: 10 - 0.28 * pullDegrees,
      grip: 1,
    }),
  };
}

export const dumbbellRow = defineMovement({
  camera: { yawDegrees: 112, pitchDegrees: 24 },
  dumbbells: 'pair',
  form: { startPitch: 60, endPitch: 60, pullDegrees: 94 },
  mistakes: {
    'insufficient-range': { pullDegrees: 34 },
    'torso-too-upright': { startPitch: 22, endPitch: 22, pullDegrees: 64 },
    'torso-swing': { startPitch: 68, endPitch: 30, pullDegrees: 72 },
  },
  createKeyframes: ({ startPitch, endPitch, pullDegrees }) =>
    createRepetition({
      start: createRow(startPitch, 0),
      end: createRow(endPitch, pullDegrees),
      firstPhase: 'lift',
    }),
});
