import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, createTempoRule, KNEE_VALGUS, TORSO_LEAN } from '../formRules';
import { HIPS_DESCEND, STARTS_STANDING, TORSO_ABOVE_HIPS } from '../postures';
import { defineExercise } from '../types';

export const squat = defineExercise({
  id: 'squat',
  category: 'legs',
  equipment: 'none',
  primaryMuscles: ['quadriceps', 'glutes'],
  secondaryMuscles: ['hamstrings', 'adductors', 'calves', 'lowerBack'],
  beta: false,
  proOnly: false,
  metValue: MET_VALUES.squatsAndDeadlifts,
  placement: PLACEMENTS.standingFront,
  mode: 'reps',
  tracking: {
    keyJoint: 'knee',
    signal: 'kneeAngle',
    direction: 'decreasing',
    startDegrees: 135,
    targetDegrees: 110,
    minExcursionDegrees: 40,
    minRepIntervalMs: 700,
    rangeFactorByView: { front: 0.88 },
    posture: [TORSO_ABOVE_HIPS],
    movement: [
      STARTS_STANDING,
      HIPS_DESCEND,
      { measurement: 'maxThighInclination', statistic: 'peak', min: 36 },
      { measurement: 'thighDifference', statistic: 'median', max: 45 },
      { measurement: 'kneeDifference', statistic: 'median', max: 42 },
      { measurement: 'strideLength', statistic: 'peak', max: 0.8 },
    ],
  },
  formRules: [
    createRangeRule('squat-depth', 'hip'),
    KNEE_VALGUS,
    TORSO_LEAN,
    {
      faultId: 'stance-too-wide',
      messageId: 'wide-stance',
      landmark: 'ankle',
      metric: { measurement: 'ankleToShoulderWidth', statistic: 'median' },
      tolerance: 1.5,
      limit: 1.9,
      weight: 25,
      views: ['front'],
    },
    createTempoRule(1.1, 'knee'),
  ],
});
