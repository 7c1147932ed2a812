import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, createTempoRule, ELBOW_LOCKOUT, PROFILE_VIEWS } from '../formRules';
import { ARMS_DESCEND } from '../postures';
import { defineExercise } from '../types';

export const tricepsDip = defineExercise({
  id: 'triceps-dip',
  category: 'arms',
  equipment: 'bench',
  primaryMuscles: ['triceps'],
  secondaryMuscles: ['chest', 'frontDeltoid'],
  beta: false,
  proOnly: false,
  metValue: MET_VALUES.moderateCalisthenics,
  placement: PLACEMENTS.standingSide,
  mode: 'reps',
  tracking: {
    keyJoint: 'elbow',
    signal: 'elbowAngle',
    direction: 'decreasing',
    startDegrees: 120,
    targetDegrees: 118,
    minExcursionDegrees: 30,
    minRepIntervalMs: 800,
    posture: [
      { measurement: 'torsoInclination', max: 60 },
      { measurement: 'forearmElevation', max: 60 },
    ],
    movement: [ARMS_DESCEND, { measurement: 'upperArmElevation', statistic: 'change', min: 10 }],
  },
  formRules: [
    createRangeRule('dip-depth', 'elbow'),
    {
      faultId: 'excessive-range',
      messageId: 'deep-dip',
      landmark: 'shoulder',
      metric: { measurement: 'elbowAngle', statistic: 'peak' },
      tolerance: 73,
      limit: 50,
      weight: 20,
      views: PROFILE_VIEWS,
    },
    { ...ELBOW_LOCKOUT, tolerance: 138, limit: 115 },
    createTempoRule(1, 'elbow'),
  ],
});
