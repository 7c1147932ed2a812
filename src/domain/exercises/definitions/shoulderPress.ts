import { MET_VALUES, PLACEMENTS } from '../constants';
import { ARM_ASYMMETRY, BACKWARD_LEAN, createRangeRule, createTempoRule } from '../formRules';
import { TORSO_UPRIGHT } from '../postures';
import { defineExercise } from '../types';

export const shoulderPress = defineExercise({
  id: 'shoulder-press',
  category: 'shoulders',
  equipment: 'dumbbells',
  primaryMuscles: ['frontDeltoid', 'sideDeltoid'],
  secondaryMuscles: ['triceps', 'traps', 'serratus'],
  beta: true,
  proOnly: false,
  metValue: MET_VALUES.resistanceTraining,
  placement: PLACEMENTS.upperBodyFront,
  mode: 'reps',
  tracking: {
    keyJoint: 'elbow',
    signal: 'elbowAngle',
    startDegrees: 115,
    targetDegrees: 130,
    minExcursionDegrees: 35,
    posture: [TORSO_UPRIGHT],
    movement: [],
  },
  formRules: [
    createRangeRule('press-height', 'elbow'),
    ARM_ASYMMETRY,
    BACKWARD_LEAN,
    createTempoRule(0.8, 'elbow'),
  ],
});
