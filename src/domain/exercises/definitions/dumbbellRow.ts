import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, createTempoRule, PROFILE_VIEWS, TORSO_SWING } from '../formRules';
import { defineExercise } from '../types';

export const dumbbellRow = defineExercise({
  id: 'dumbbell-row',
  category: 'back',
  equipment: 'dumbbells',
  primaryMuscles: ['lats', 'upperBack'],
  secondaryMuscles: ['traps', 'rearDeltoid', 'biceps'],
  beta: true,
  proOnly: false,
  metValue: MET_VALUES.resistanceTraining,
  placement: PLACEMENTS.standingSide,
  mode: 'reps',
  tracking: {
    keyJoint: 'elbow',
    signal: 'elbowAngle',
    countsEachSide: true,
    startDegrees: 130,
    targetDegrees: 128,
    minExcursionDegrees: 25,
    posture: [],
    movement: [],
  },
  formRules: [
    createRangeRule('row-height', 'elbow'),
    {
      faultId: 'torso-too-upright',
      messageId: 'upright-torso',
      landmark: 'shoulder',
      metric: { measurement: 'torsoInclination', statistic: 'median' },
      tolerance: 35,
      limit: 15,
      weight: 25,
      views: PROFILE_VIEWS,
    },
    { ...TORSO_SWING, tolerance: 16, limit: 35 },
    createTempoRule(0.7, 'elbow'),
  ],
});
