import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, HIP_LOCKOUT, HIP_SAG } from '../formRules';
import { defineExercise } from '../types';

export const burpee = defineExercise({
  id: 'burpee',
  category: 'cardio',
  equipment: 'none',
  primaryMuscles: ['quadriceps', 'chest', 'glutes'],
  secondaryMuscles: ['abs', 'triceps', 'frontDeltoid', 'calves'],
  beta: true,
  proOnly: true,
  metValue: MET_VALUES.vigorousIntervals,
  placement: PLACEMENTS.floorSide,
  mode: 'reps',
  tracking: {
    keyJoint: 'hip',
    signal: 'torsoInclination',
    startDegrees: 40,
    targetDegrees: 70,
    minExcursionDegrees: 45,
    posture: [],
    movement: [],
  },
  formRules: [
    createRangeRule('burpee-depth', 'ankle'),
    { ...HIP_SAG, metric: { measurement: 'hipDeviation', statistic: 'peak' }, tolerance: 20, limit: 45 },
    HIP_LOCKOUT,
  ],
});
