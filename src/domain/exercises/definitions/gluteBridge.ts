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
  beta: true,
  proOnly: false,
  metValue: MET_VALUES.lightCalisthenics,
  placement: PLACEMENTS.floorSide,
  mode: 'reps',
  tracking: {
    keyJoint: 'hip',
    signal: 'hipAngle',
    startDegrees: 150,
    targetDegrees: 152,
    minExcursionDegrees: 20,
    posture: [TORSO_HORIZONTAL],
    movement: [],
  },
  formRules: [createRangeRule('bridge-height', 'hip'), FEET_TOO_FAR, createTempoRule(0.8, 'hip')],
});
