import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, createTempoRule, ELBOW_LOCKOUT, PROFILE_VIEWS } from '../formRules';
import { TORSO_UPRIGHT } from '../postures';
import { defineExercise } from '../types';

export const tricepsDip = defineExercise({
  id: 'triceps-dip',
  category: 'arms',
  equipment: 'bench',
  primaryMuscles: ['triceps'],
  secondaryMuscles: ['chest', 'frontDeltoid'],
  beta: true,
  proOnly: false,
  metValue: MET_VALUES.moderateCalisthenics,
  placement: PLACEMENTS.standingSide,
  mode: 'reps',
  tracking: {
    keyJoint: 'elbow',
    signal: 'elbowAngle',
    startDegrees: 125,
    targetDegrees: 120,
    minExcursionDegrees: 30,
    posture: [TORSO_UPRIGHT],
    movement: [],
  },
  formRules: [
    createRangeRule('dip-depth', 'elbow'),
    {
      faultId: 'excessive-range',
      messageId: 'deep-dip',
      landmark: 'shoulder',
      metric: { measurement: 'elbowAngle', statistic: 'peak' },
      tolerance: 70,
      limit: 45,
      weight: 20,
      views: PROFILE_VIEWS,
    },
    ELBOW_LOCKOUT,
    createTempoRule(0.7, 'elbow'),
  ],
});
