import { defineMovement } from '../authoring/defineMovement';
import { createRepetition } from '../authoring/keyframes';
import { createArms, OVERHAND_CARRY } from '../authoring/limbs';
import { STANDING } from '../authoring/postures';
import type { Posture } from '../posture';

/** `armSwing` is the arms' angle forward of vertical, which keeps the dumbbells close to the legs. */
function createHinge(pitch: number, hipY: number, hipZ: number, armSwing: number): Posture {
  return {
    ...STANDING,
    pivot: [0, hipY, hipZ],
    pitch,
    neckFlexion: -0.2 * pitch,
    arms: createArms({ ...OVERHAND_CARRY, flexion: pitch + armSwing }),
  };
}

export const romanianDeadlift = defineMovement({
  camera: { yawDegrees: 108, pitchDegrees: 10 },
  dumbbells: 'pair',
  form: {
    start: createHinge(0, 0.965, 0, 14),
    middle: createHinge(38, 0.94, -0.14, -3),
    end: createHinge(76, 0.915, -0.22, -11),
  },
  mistakes: {
    'insufficient-range': { middle: createHinge(16, 0.955, -0.06, 7), end: createHinge(32, 0.945, -0.12, 0) },
    'bent-knees': { middle: createHinge(26, 0.85, -0.13, 17), end: createHinge(52, 0.7, -0.24, 11) },
    'incomplete-lockout': {
      start: createHinge(27, 0.945, -0.1, 2),
      middle: createHinge(52, 0.93, -0.17, -5),
    },
  },
  createKeyframes: (postures) =>
    createRepetition({ ...postures, firstPhase: 'lower', lowerSeconds: 2, liftSeconds: 1.3 }),
});
