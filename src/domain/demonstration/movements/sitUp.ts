import { defineMovement } from '../authoring/defineMovement';
import { createRepetition } from '../authoring/keyframes';
import { createArms } from '../authoring/limbs';
import { createSupine } from '../authoring/postures';
import { MAT } from '../authoring/props';
import type { Posture } from '../posture';

/** The arms reach past the knees, and stay about level as the trunk rises. */
function createCurlUp(footZ: number, pelvisLift: number, spineFlexion: number): Posture {
  const supine = createSupine(footZ);
  return {
    ...supine,
    pitch: supine.pitch + pelvisLift,
    spineFlexion,
    neckFlexion: supine.neckFlexion + 0.75 * spineFlexion - 0.4 * pelvisLift,
    arms: createArms({
      flexion: 4 + 0.8 * (pelvisLift + spineFlexion),
      abduction: 8,
      elbowFlexion: 10,
      grip: 0.1,
    }),
  };
}

export const sitUp = defineMovement({
  camera: { yawDegrees: 62, pitchDegrees: 24 },
  posterSeconds: 1.05,
  props: [MAT],
  form: { footZ: 0.72, pelvisLift: 66, spineFlexion: 46 },
  mistakes: {
    'insufficient-range': { pelvisLift: 9, spineFlexion: 38 },
    'feet-too-far': { footZ: 0.99 },
  },
  createKeyframes: ({ footZ, pelvisLift, spineFlexion }) =>
    createRepetition({
      start: createCurlUp(footZ, 0, 0),
      // The spine curls before the pelvis follows.
      middle: createCurlUp(footZ, 0.3 * pelvisLift, 0.85 * spineFlexion),
      end: createCurlUp(footZ, pelvisLift, spineFlexion),
      firstPhase: 'lift',
      liftSeconds: 1.4,
      lowerSeconds: 1.9,
    }),
});
