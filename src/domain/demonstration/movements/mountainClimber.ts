import { defineMovement } from '../authoring/defineMovement';
import { fitElbowAngle } from '../authoring/fitPosture';
import { createRoundTrip } from '../authoring/keyframes';
import { createArms, createFloorHand, createFoot, STRAIGHT_ELBOW_DEGREES } from '../authoring/limbs';
import { createPlank } from '../authoring/postures';
import { MAT } from '../authoring/props';
import type { Posture } from '../posture';

const FOOT_Z = -0.85;

export const mountainClimber = defineMovement({
  camera: { yawDegrees: 72, pitchDegrees: 8 },
  props: [MAT],
  alternatesSides: true,
  // The hips are a little above a plank's, so that the knee clears the floor as it passes under them.
  form: { hipBend: 17, handZ: 0.45, driveDistance: 0.62 },
  mistakes: {
    'insufficient-range': { driveDistance: 0.11 },
    'hip-pike': { hipBend: 60, handZ: 0.4, driveDistance: 0.35 },
  },
  createKeyframes({ hipBend, handZ, driveDistance }) {
    const highPlank = fitElbowAngle(STRAIGHT_ELBOW_DEGREES, [70, 30], (legPitch) => ({
      ...createPlank({ legPitch, hipBend }, FOOT_Z),
      neckFlexion: -22,
      arms: createArms({ grip: 0, protraction: 10, target: createFloorHand(0.24, handZ, [0.4, 0, -1]) }),
    }));
    const driveKnee = (distance: number, footY: number): Posture => ({
      ...highPlank,
      legs: {
        ...highPlank.legs,
        left: createFoot([0.1, footY, FOOT_Z + distance], { heelLift: 80 + 45 * distance }),
      },
    });
    return createRoundTrip(
      [
        { posture: highPlank, effort: 0.6, moveSeconds: 0.16 },
        { posture: driveKnee(0.42 * driveDistance, 0.07), effort: 0.8, moveSeconds: 0.19 },
      ],
      { posture: driveKnee(driveDistance, 0.08), effort: 1 },
    );
  },
});
