import { defineMovement, type MovementDefinition } from '../authoring/defineMovement';
import { fitElbowAngle } from '../authoring/fitPosture';
import { createRepetition } from '../authoring/keyframes';
import { createArms, createFloorHand, STRAIGHT_ELBOW_DEGREES } from '../authoring/limbs';
import { createPlank, type BodyLine } from '../authoring/postures';
import { MAT } from '../authoring/props';
import type { Posture } from '../posture';

const FORM = { topElbowAngle: STRAIGHT_ELBOW_DEGREES, bottomElbowAngle: 72, hipBend: 0 };

/** `createBody` gives the trunk and legs, and the push-up adds hands at `handZ`. */
export function createPushUpDefinition(
  createBody: (line: BodyLine) => Posture,
  handZ: number,
): MovementDefinition<typeof FORM> {
  const hand = createFloorHand(0.29, handZ, [0.6, 0.3, -1]);
  const createPosture = (elbowAngle: number, hipBend: number, protraction: number): Posture =>
    fitElbowAngle(elbowAngle, [92 - 0.4 * hipBend, 20], (legPitch) => ({
      ...createBody({ legPitch, hipBend }),
      arms: createArms({ grip: 0, protraction, target: hand }),
    }));
  return {
    camera: { yawDegrees: 56, pitchDegrees: 8 },
    posterSeconds: 1,
    mistakeYawDegrees: { 'hip-sag': 80, 'hip-pike': 80 },
    props: [MAT],
    form: FORM,
    mistakes: {
      'insufficient-range': { bottomElbowAngle: 130 },
      'hip-sag': { hipBend: -22, bottomElbowAngle: 95 },
      'hip-pike': { hipBend: 50, bottomElbowAngle: 85 },
      'incomplete-lockout': { topElbowAngle: 121 },
    },
    createKeyframes: ({ topElbowAngle, bottomElbowAngle, hipBend }) =>
      createRepetition({
        start: createPosture(topElbowAngle, hipBend, 12),
        end: createPosture(bottomElbowAngle, hipBend, -10),
        firstPhase: 'lower',
        lowerSeconds: 1.5,
        liftSeconds: 1,
      }),
  };
}

export const pushUp = defineMovement(createPushUpDefinition((line) => createPlank(line, -0.85), 0.37));
