import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, createTempoRule, FEET_TOO_FAR } from '../formRules';
import { TORSO_HORIZONTAL } from '../postures';
import { defineExercise } from '../types';

export const gluteBridge = defineExercise({
  id: 'glute-bridge',
  category: 'legs',
  equipment: 'none',
  primaryMuscles: ['glutes'],
  secondaryMuscles: ['hamstrings', 'lowerBack', 'abs'],
  beta: false,
  proOnly: false,
  metValue: MET_VALUES.lightCalisthenics,
  placement: PLACEMENTS.floorSide,
  mode: 'reps',
  tracking: {
    keyJoint: 'hip',
    signal: 'hipAngle',
    direction: 'increasing',
    startDegrees: 156,
    targetDegrees: 150,
    minExcursionDegrees: 20,
    minRepIntervalMs: 800,
    posture: [TORSO_HORIZONTAL],
    movement: [
      { measurement: 'chestDirection', statistic: 'median', max: 70 },
      { measurement: 'torsoInclination', statistic: 'change', min: -8 },
      { measurement: 'hipHeight', statistic: 'peak', min: 0 },
    ],
  },
  formRules: [createRangeRule('bridge-height', 'hip'), FEET_TOO_FAR, createTempoRule(1.1, 'hip')],
});
