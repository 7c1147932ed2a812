import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, ELBOW_LOCKOUT, HIP_PIKE, HIP_SAG } from '../formRules';
import { FACE_DOWN, HANDS_ON_FLOOR } from '../postures';
import { defineExercise } from '../types';

export const pushUp = defineExercise({
  id: 'push-up',
  category: 'chest',
  equipment: 'none',
  primaryMuscles: ['chest'],
  secondaryMuscles: ['triceps', 'frontDeltoid', 'abs', 'serratus'],
  beta: true,
  proOnly: false,
  metValue: MET_VALUES.moderateCalisthenics,
  placement: PLACEMENTS.floorSide,
  mode: 'reps',
  tracking: {
    keyJoint: 'elbow',
    signal: 'apparentElbowAngle',
    direction: 'decreasing',
    startDegrees: 115,
    targetDegrees: 116,
    minExcursionDegrees: 30,
    minRepIntervalMs: 500,
    rangeFactorByView: { front: 1.15 },
    posture: [FACE_DOWN, HANDS_ON_FLOOR],
    movement: [
      { measurement: 'hipAngle', statistic: 'peak', min: 105 },
      { measurement: 'upperArmElevation', statistic: 'change', min: 8 },
    ],
  },
  formRules: [
    createRangeRule('push-up-depth', 'elbow'),
    {
      ...HIP_SAG,
      metric: { measurement: 'hipDeviation', statistic: 'max' },
      tolerance: 11,
      limit: 28,
      views: ['side'],
    },
    HIP_PIKE,
    ELBOW_LOCKOUT,
  ],
});
