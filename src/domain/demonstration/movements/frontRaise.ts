import { defineMovement } from '../authoring/defineMovement';
import { OVERHAND_CARRY } from '../authoring/limbs';
import { createStandingLift, type StandingLift } from '../authoring/standingLift';

const RAISED = { ...OVERHAND_CARRY, flexion: 86 };

export const frontRaise = defineMovement<StandingLift>({
  camera: { yawDegrees: 52, pitchDegrees: 10 },
  dumbbells: 'pair',
  mistakeYawDegrees: { 'torso-swing': 76 },
  form: { start: OVERHAND_CARRY, end: RAISED },
  mistakes: {
    'insufficient-range': { end: { ...RAISED, flexion: 50 } },
    'bent-elbows': {
      end: { ...RAISED, flexion: 78, abduction: 8, externalRotation: -8, supination: -75, elbowFlexion: 85 },
    },
    'torso-swing': { isSwinging: true, end: { ...RAISED, flexion: 72 } },
  },
  createKeyframes: createStandingLift,
});
