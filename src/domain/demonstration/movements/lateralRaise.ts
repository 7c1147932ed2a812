import { defineMovement } from '../authoring/defineMovement';
import { createArm } from '../authoring/limbs';
import { createStandingLift, type StandingLift } from '../authoring/standingLift';

const LOWERED = createArm({ flexion: 2, abduction: 11, externalRotation: 0, elbowFlexion: 14, grip: 1 });
const RAISED = { ...LOWERED, flexion: 20, abduction: 85 };

export const lateralRaise = defineMovement<StandingLift>({
  camera: { yawDegrees: 20, pitchDegrees: 10 },
  dumbbells: 'pair',
  mistakeYawDegrees: { 'bent-elbows': 44 },
  form: { start: LOWERED, end: RAISED },
  mistakes: {
    'insufficient-range': { end: { ...RAISED, flexion: 10, abduction: 42 } },
    'excessive-range': { end: { ...RAISED, flexion: 32, abduction: 128, externalRotation: 15 } },
    'bent-elbows': {
      start: { ...LOWERED, elbowFlexion: 55 },
      end: { ...RAISED, flexion: 8, elbowFlexion: 92 },
    },
  },
  createKeyframes: createStandingLift,
});
