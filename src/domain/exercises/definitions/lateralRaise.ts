import { MET_VALUES, PLACEMENTS } from '../constants';
import { ALL_VIEWS, BENT_ELBOWS, createRangeRule, createTempoRule } from '../formRules';
import { TORSO_UPRIGHT } from '../postures';
import { defineExercise } from '../types';

export const lateralRaise = defineExercise({
  id: 'lateral-raise',
  category: 'shoulders',
  equipment: 'dumbbells',
  primaryMuscles: ['sideDeltoid'],
  secondaryMuscles: ['frontDeltoid', 'traps'],
  beta: true,
  proOnly: false,
  metValue: MET_VALUES.resistanceTraining,
  placement: PLACEMENTS.upperBodyFront,
  mode: 'reps',
  tracking: {
    keyJoint: 'shoulder',
    signal: 'shoulderAngle',
    countsEachSide: true,
    startDegrees: 55,
    targetDegrees: 65,
    minExcursionDegrees: 30,
    posture: [TORSO_UPRIGHT],
    movement: [],
  },
  formRules: [
    createRangeRule('raise-height', 'elbow'),
    {
      faultId: 'excessive-range',
      messageId: 'high-raise',
      landmark: 'elbow',
      metric: { measurement: 'shoulderAngle', statistic: 'peak' },
      tolerance: 115,
      limit: 145,
      weight: 20,
      views: ALL_VIEWS,
    },
    BENT_ELBOWS,
    createTempoRule(0.8, 'shoulder'),
  ],
});
