import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, createTempoRule, KNEE_VALGUS, TORSO_LEAN } from '../formRules';
import { TORSO_ABOVE_HIPS } from '../postures';
import { defineExercise } from '../types';

export const squat = defineExercise({
  id: 'squat',
  category: 'legs',
  equipment: 'none',
  primaryMuscles: ['quadriceps', 'glutes'],
  secondaryMuscles: ['hamstrings', 'adductors', 'calves', 'lowerBack'],
  beta: true,
  proOnly: false,
  metValue: MET_VALUES.squatsAndDeadlifts,
  placement: PLACEMENTS.standingFront,
  mode: 'reps',
  tracking: {
    keyJoint: 'knee',
    signal: 'kneeAngle',
    startDegrees: 135,
    targetDegrees: 110,
    minExcursionDegrees: 45,
    posture: [TORSO_ABOVE_HIPS],
    movement: [],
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
    createTempoRule(0.8, 'knee'),
  ],
});
