import { MET_VALUES, PLACEMENTS } from '../constants';
import { ALL_VIEWS, BENT_ELBOWS, createRangeRule, createTempoRule } from '../formRules';
import { ARMS_RISE, FEET_PLANTED, HIPS_LEVEL, TORSO_STEADY, TORSO_UPRIGHT } from '../postures';
import { defineExercise } from '../types';

export const lateralRaise = defineExercise({
  id: 'lateral-raise',
  category: 'shoulders',
  equipment: 'dumbbells',
  primaryMuscles: ['sideDeltoid'],
  secondaryMuscles: ['frontDeltoid', 'traps'],
  beta: false,
  proOnly: false,
  metValue: MET_VALUES.resistanceTraining,
  placement: PLACEMENTS.upperBodyFront,
  mode: 'reps',
  tracking: {
    keyJoint: 'shoulder',
    signal: 'upperArmElevation',
    direction: 'increasing',
    pattern: 'each-side',
    startDegrees: 60,
    targetDegrees: 68,
    minExcursionDegrees: 28,
    minRepIntervalMs: 800,
    rangeFactorByView: { side: 0.6 },
    posture: [TORSO_UPRIGHT],
    movement: [
      TORSO_STEADY,
      { measurement: 'elbowAngle', statistic: 'change', min: -45 },
      HIPS_LEVEL,
      FEET_PLANTED,
      ARMS_RISE,
      { measurement: 'forearmElevation', statistic: 'peak', min: 40 },
      { measurement: 'forearmElevation', statistic: 'start', max: 120 },
    ],
  },
  formRules: [
    createRangeRule('raise-height', 'elbow'),
    {
      faultId: 'excessive-range',
      messageId: 'high-raise',
      landmark: 'elbow',
      metric: { measurement: 'shoulderAngle', statistic: 'peak' },
      tolerance: 120,
      limit: 150,
      weight: 20,
      views: ALL_VIEWS,
    },
    BENT_ELBOWS,
    createTempoRule(1, 'shoulder'),
  ],
});
