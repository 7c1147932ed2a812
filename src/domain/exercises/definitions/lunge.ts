import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, createTempoRule, TORSO_LEAN } from '../formRules';
import { TORSO_ABOVE_HIPS } from '../postures';
import { defineExercise } from '../types';

export const lunge = defineExercise({
  id: 'lunge',
  category: 'legs',
  equipment: 'none',
  primaryMuscles: ['quadriceps', 'glutes'],
  secondaryMuscles: ['hamstrings', 'calves', 'adductors'],
  beta: true,
  proOnly: false,
  metValue: MET_VALUES.moderateCalisthenics,
  placement: PLACEMENTS.standingSide,
  mode: 'reps',
  tracking: {
    keyJoint: 'knee',
    signal: 'minKneeAngle',
    startDegrees: 125,
    targetDegrees: 115,
    minExcursionDegrees: 35,
    posture: [TORSO_ABOVE_HIPS],
    movement: [],
  },
  formRules: [
    createRangeRule('lunge-depth', 'knee'),
    { ...TORSO_LEAN, tolerance: 28, limit: 55 },
    createTempoRule(0.8, 'knee'),
  ],
});
