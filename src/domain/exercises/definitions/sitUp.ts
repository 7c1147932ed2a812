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
    direction: 'decreasing',
    startDegrees: 60,
    targetDegrees: 65,
    minExcursionDegrees: 35,
    minRepIntervalMs: 700,
    posture: [],
    movement: [
      { measurement: 'chestDirection', statistic: 'start', max: 72 },
      { measurement: 'thighInclination', statistic: 'median', min: 80 },
    ],
  },
  formRules: [createRangeRule('sit-up-height', 'shoulder'), FEET_TOO_FAR, createTempoRule(1, 'hip')],
});
