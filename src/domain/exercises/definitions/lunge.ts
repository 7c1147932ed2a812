import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, createTempoRule, TORSO_LEAN } from '../formRules';
import { STARTS_STANDING, TORSO_ABOVE_HIPS } from '../postures';
import { defineExercise } from '../types';

export const lunge = defineExercise({
  id: 'lunge',
  category: 'legs',
  equipment: 'none',
  primaryMuscles: ['quadriceps', 'glutes'],
  secondaryMuscles: ['hamstrings', 'calves', 'adductors'],
  beta: false,
  proOnly: false,
  metValue: MET_VALUES.moderateCalisthenics,
  isAlternating: true,
  placement: PLACEMENTS.standingSide,
  mode: 'reps',
  tracking: {
    keyJoint: 'knee',
    signal: 'meanKneeAngle',
    direction: 'decreasing',
    startDegrees: 125,
    targetDegrees: 121,
    minExcursionDegrees: 30,
    minRepIntervalMs: 600,
    posture: [TORSO_ABOVE_HIPS],
    movement: [
      STARTS_STANDING,
      { measurement: 'hipHeight', statistic: 'change', max: -0.14 },
      { measurement: 'maxThighInclination', statistic: 'peak', min: 36 },
      { measurement: 'thighDifference', statistic: 'max', min: 13 },
      { measurement: 'maxKneeAngle', statistic: 'peak', max: 150 },
    ],
  },
  formRules: [
    createRangeRule('lunge-depth', 'knee'),
    { ...TORSO_LEAN, tolerance: 25, limit: 48 },
    createTempoRule(1.2, 'knee'),
  ],
});
