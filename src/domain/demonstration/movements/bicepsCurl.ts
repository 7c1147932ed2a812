import { defineMovement, type MovementDefinition } from '../authoring/defineMovement';
import { createArm } from '../authoring/limbs';
import { createStandingLift, type StandingLift } from '../authoring/standingLift';

export function createCurlDefinition(supination: number): MovementDefinition<StandingLift> {
  const lowered = createArm({
    flexion: 4,
    abduction: 10,
    externalRotation: 8,
    elbowFlexion: 11,
    supination,
    grip: 1,
  });
  const curled = { ...lowered, flexion: 10, elbowFlexion: 136 };
  return {
    camera: { yawDegrees: 46, pitchDegrees: 8 },
    dumbbells: 'pair',
    mistakeYawDegrees: { 'torso-swing': 76, 'elbow-drift': 70, 'incomplete-lockout': 70 },
    form: { start: lowered, end: curled },
    mistakes: {
      'insufficient-range': { end: { ...lowered, elbowFlexion: 66 } },
      'elbow-drift': { end: { ...curled, flexion: 68, elbowFlexion: 125 } },
      'torso-swing': { isSwinging: true },
      'incomplete-lockout': { start: { ...lowered, elbowFlexion: 60 } },
    },
    createKeyframes: createStandingLift,
  };
}

export const bicepsCurl = defineMovement(createCurlDefinition(76));
