import { MET_VALUES, PLACEMENTS } from '../constants';
import { BACKWARD_LEAN, createRangeRule, SLOW_TEMPO } from '../formRules';
import { STARTS_STANDING, TORSO_UPRIGHT } from '../postures';
import { defineExercise } from '../types';

export const highKnees = defineExercise({
  id: 'high-knees',
  category: 'cardio',
  equipment: 'none',
  primaryMuscles: ['hipFlexors', 'quadriceps'],
  secondaryMuscles: ['calves', 'abs', 'glutes'],
  beta: false,
  proOnly: false,
  metValue: MET_VALUES.vigorousCalisthenics,
  isAlternating: true,
  placement: PLACEMENTS.standingSide,
  mode: 'reps',
  tracking: {
    keyJoint: 'hip',
    signal: 'hipAngle',
    direction: 'decreasing',
    pattern: 'each-side',
    startDegrees: 140,
    targetDegrees: 122,
    minExcursionDegrees: 35,
    minRepIntervalMs: 200,
    posture: [TORSO_UPRIGHT],
    movement: [
      STARTS_STANDING,
      { measurement: 'hipAsymmetry', statistic: 'peak', min: 20 },
      { measurement: 'maxKneeAngle', statistic: 'peak', min: 125 },
      { measurement: 'stanceWidth', statistic: 'peak', max: 1.1 },
      { measurement: 'hipHeight', statistic: 'change', min: -0.4 },
    ],
  },
  formRules: [createRangeRule('knee-height', 'knee'), BACKWARD_LEAN, SLOW_TEMPO],
});
