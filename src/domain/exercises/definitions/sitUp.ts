import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, createTempoRule, FEET_TOO_FAR } from '../formRules';
import { defineExercise } from '../types';

export const sitUp = defineExercise({
  id: 'sit-up',
  category: 'core',
  equipment: 'none',
  primaryMuscles: ['abs'],
  secondaryMuscles: ['obliques', 'hipFlexors'],
  beta: true,
  proOnly: false,
  metValue: MET_VALUES.moderateCalisthenics,
  placement: PLACEMENTS.floorSide,
  mode: 'reps',
  tracking: {
    keyJoint: 'hip',
    signal: 'torsoInclination',
    startDegrees: 65,
    targetDegrees: 50,
    minExcursionDegrees: 35,
    posture: [],
    movement: [],
  },
  formRules: [createRangeRule('sit-up-height', 'shoulder'), FEET_TOO_FAR, createTempoRule(0.8, 'hip')],
});
