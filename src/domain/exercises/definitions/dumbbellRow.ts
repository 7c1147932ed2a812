import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, createTempoRule, PROFILE_VIEWS, TORSO_SWING } from '../formRules';
import { ARMS_RISE, HIPS_LEVEL, TORSO_STEADY } from '../postures';
import { defineExercise } from '../types';

export const dumbbellRow = defineExercise({
  id: 'dumbbell-row',
  category: 'back',
  equipment: 'dumbbells',
  primaryMuscles: ['lats', 'upperBack'],
  secondaryMuscles: ['traps', 'rearDeltoid', 'biceps'],
  beta: false,
  proOnly: false,
  metValue: MET_VALUES.resistanceTraining,
  placement: PLACEMENTS.standingSide,
  mode: 'reps',
  tracking: {
    keyJoint: 'elbow',
    signal: 'apparentElbowAngle',
    direction: 'decreasing',
    pattern: 'each-side',
    startDegrees: 120,
    targetDegrees: 125,
    minExcursionDegrees: 30,
    minRepIntervalMs: 700,
    posture: [{ measurement: 'wristAboveShoulder', max: 0 }],
    movement: [
      TORSO_STEADY,
      { measurement: 'chestDirection', statistic: 'median', min: 108 },
      { measurement: 'hipHeight', statistic: 'median', min: 0.5 },
      ARMS_RISE,
      HIPS_LEVEL,
      { measurement: 'elbowForwardOffset', statistic: 'change', max: 0.1 },
    ],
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
    createTempoRule(0.9, 'elbow'),
  ],
});
