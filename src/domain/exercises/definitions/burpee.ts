import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, HIP_LOCKOUT, HIP_SAG } from '../formRules';
import { STARTS_STANDING } from '../postures';
import { defineExercise } from '../types';

export const burpee = defineExercise({
  id: 'burpee',
  category: 'cardio',
  equipment: 'none',
  primaryMuscles: ['quadriceps', 'chest', 'glutes'],
  secondaryMuscles: ['abs', 'triceps', 'frontDeltoid', 'calves'],
  beta: false,
  proOnly: true,
  metValue: MET_VALUES.vigorousIntervals,
  placement: PLACEMENTS.floorSide,
  mode: 'reps',
  tracking: {
    keyJoint: 'hip',
    signal: 'bodyInclination',
    direction: 'increasing',
    startDegrees: 35,
    targetDegrees: 60,
    minExcursionDegrees: 35,
    minRepIntervalMs: 1200,
    posture: [],
    movement: [
      STARTS_STANDING,
      { measurement: 'wristHeight', statistic: 'min', max: 0.5 },
      { measurement: 'hipHeight', statistic: 'min', max: 1.1 },
      { measurement: 'chestDirection', statistic: 'peak', min: 120 },
    ],
  },
  formRules: [
    {
      ...createRangeRule('burpee-depth', 'ankle'),
      metric: { measurement: 'hipAngle', statistic: 'peak' },
      tolerance: 120,
      limit: 70,
    },
    { ...HIP_SAG, metric: { measurement: 'hipDeviation', statistic: 'max' }, tolerance: 20, limit: 40 },
    HIP_LOCKOUT,
  ],
});
