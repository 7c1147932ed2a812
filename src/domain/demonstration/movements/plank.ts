import { defineMovement } from '../authoring/defineMovement';
import { fitElbowToFloor } from '../authoring/fitPosture';
import { createHold } from '../authoring/keyframes';
import { createArms, createFloorHand } from '../authoring/limbs';
import { createPlank } from '../authoring/postures';
import { MAT } from '../authoring/props';

export const plank = defineMovement({
  camera: { yawDegrees: 68, pitchDegrees: 6 },
  props: [MAT],
  form: { hipBend: 0, wristZ: 0.74 },
  mistakes: {
    'hip-sag': { hipBend: -20, wristZ: 0.72 },
    'hip-pike': { hipBend: 48, wristZ: 0.67 },
  },
  createKeyframes: ({ hipBend, wristZ }) =>
    createHold(
      fitElbowToFloor([88 - 0.35 * hipBend, 50], (legPitch) => ({
        ...createPlank({ legPitch, hipBend }, -0.9),
        arms: createArms({ grip: 0, protraction: 8, target: createFloorHand(0.16, wristZ, [0.05, -1, -1]) }),
      })),
    ),
});
