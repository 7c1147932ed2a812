import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, ELBOW_LOCKOUT, HIP_PIKE, HIP_SAG } from '../formRules';
import { TORSO_HORIZONTAL } from '../postures';
import { defineExercise } from '../types';

export const pushUp = defineExercise({
  id: 'push-up',
  category: 'chest',
  equipment: 'none',
  primaryMuscles: ['chest'],
  secondaryMuscles: ['triceps', 'frontDeltoid', 'abs', 'serratus'],
  beta: true,
  proOnly: false,
  metValue: MET_VALUES.moderateCalisthenics,
  placement: PLACEMENTS.floorSide,
  mode: 'reps',
  tracking: {
    keyJoint: 'elbow',
    signal: 'elbowAngle',
    startDegrees: 120,
    targetDegrees: 115,
    minExcursionDegrees: 30,
    posture: [TORSO_HORIZONTAL],
    movement: [],
  },
  formRules: [createRangeRule('push-up-depth', 'elbow'), HIP_SAG, HIP_PIKE, ELBOW_LOCKOUT],
});
