import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, createTempoRule, PROFILE_VIEWS } from '../formRules';
import { defineExercise } from '../types';

export const crunch = defineExercise({
  id: 'crunch',
  category: 'core',
  equipment: 'none',
  primaryMuscles: ['abs'],
  secondaryMuscles: ['obliques'],
  beta: true,
  proOnly: false,
  metValue: MET_VALUES.lightCalisthenics,
  placement: PLACEMENTS.floorSide,
  mode: 'reps',
  tracking: {
    keyJoint: 'hip',
    signal: 'headInclination',
    direction: 'decreasing',
    startDegrees: 70,
    targetDegrees: 90,
    minExcursionDegrees: 9,
    minRepIntervalMs: 700,
    posture: [],
    movement: [
      { measurement: 'chestDirection', statistic: 'start', max: 60 },
      { measurement: 'thighInclination', statistic: 'median', min: 100 },
      { measurement: 'thighInclination', statistic: 'change', min: -15, max: 15 },
    ],
  },
  formRules: [
    createRangeRule('crunch-height', 'shoulder'),
    {
      faultId: 'excessive-range',
      messageId: 'high-crunch',
      landmark: 'hip',
      metric: { measurement: 'torsoInclination', statistic: 'peak' },
      tolerance: 45,
      limit: 20,
      weight: 20,
      views: PROFILE_VIEWS,
    },
    createTempoRule(0.9, 'shoulder'),
  ],
});
