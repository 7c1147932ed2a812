import { defineMovement } from '../authoring/defineMovement';
import { createRepetition } from '../authoring/keyframes';
import { createSupine, SHOULDER_OFFSET } from '../authoring/postures';
import { MAT } from '../authoring/props';
import type { Posture } from '../posture';

/** Turns the trunk about the shoulders. The neck bends so that the head stays on the floor. */
function createBridge(footZ: number, liftDegrees: number): Posture {
  const supine = createSupine(footZ);
  return {
    ...supine,
    pivot: [0, supine.pivot[1], -SHOULDER_OFFSET[1]],
    pivotOffset: SHOULDER_OFFSET,
    pitch: supine.pitch - liftDegrees,
    neckFlexion: supine.neckFlexion + 1.95 * liftDegrees,
  };
}

export const gluteBridge = defineMovement({
  camera: { yawDegrees: 76, pitchDegrees: 10 },
  props: [MAT],
  form: { footZ: 0.57, liftDegrees: 30 },
  mistakes: {
    'insufficient-range': { liftDegrees: 11 },
    'feet-too-far': { footZ: 0.91, liftDegrees: 21 },
  },
  createKeyframes: ({ footZ, liftDegrees }) =>
    createRepetition({
      start: createBridge(footZ, 0),
      end: createBridge(footZ, liftDegrees),
      firstPhase: 'lift',
    }),
});
