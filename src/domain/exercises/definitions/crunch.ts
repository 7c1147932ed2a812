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
    signal: 'torsoInclination',
    startDegrees: 82,
    targetDegrees: 80,
    minExcursionDegrees: 10,
    posture: [],
    movement: [],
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
    createTempoRule(0.6, 'shoulder'),
  ],
});
