import { MET_VALUES, PLACEMENTS } from '../constants';
import { BENT_KNEES, createRangeRule, createTempoRule, TORSO_LEAN } from '../formRules';
import { HIPS_DESCEND, STARTS_STANDING, TORSO_ABOVE_HIPS } from '../postures';
import { defineExercise } from '../types';

export const sideLunge = defineExercise({
  id: 'side-lunge',
  category: 'legs',
  equipment: 'none',
  primaryMuscles: ['quadriceps', 'glutes', 'adductors'],
  secondaryMuscles: ['hamstrings', 'abductors'],
  beta: false,
  proOnly: true,
  metValue: MET_VALUES.moderateCalisthenics,
  isAlternating: true,
  placement: PLACEMENTS.standingFront,
  mode: 'reps',
  tracking: {
    keyJoint: 'knee',
    signal: 'minKneeAngle',
    direction: 'decreasing',
    startDegrees: 135,
    targetDegrees: 128,
    minExcursionDegrees: 30,
    minRepIntervalMs: 800,
    posture: [TORSO_ABOVE_HIPS],
    movement: [
      STARTS_STANDING,
      HIPS_DESCEND,
      { measurement: 'kneeDifference', statistic: 'peak', min: 15 },
      { measurement: 'stanceWidth', statistic: 'peak', min: 1 },
      { measurement: 'strideLength', statistic: 'peak', max: 0.9 },
    ],
  },
  formRules: [
    createRangeRule('squat-depth', 'hip'),
    {
      ...BENT_KNEES,
      messageId: 'bent-trailing-leg',
      metric: { measurement: 'maxKneeAngle', statistic: 'peak' },
      tolerance: 140,
      views: ['front'],
    },
    { ...TORSO_LEAN, tolerance: 58, limit: 80 },
    createTempoRule(1.3, 'knee'),
  ],
});
