import { MET_VALUES, PLACEMENTS } from '../constants';
import { BENT_KNEES, createRangeRule, createTempoRule } from '../formRules';
import { TORSO_HORIZONTAL } from '../postures';
import { defineExercise } from '../types';

export const legRaise = defineExercise({
  id: 'leg-raise',
  category: 'core',
  equipment: 'none',
  primaryMuscles: ['abs', 'hipFlexors'],
  secondaryMuscles: ['obliques', 'quadriceps'],
  beta: true,
  proOnly: false,
  metValue: MET_VALUES.lightCalisthenics,
  placement: PLACEMENTS.floorSide,
  mode: 'reps',
  tracking: {
    keyJoint: 'hip',
    signal: 'hipAngle',
    startDegrees: 135,
    targetDegrees: 120,
    minExcursionDegrees: 35,
    posture: [TORSO_HORIZONTAL],
    movement: [],
  },
  formRules: [createRangeRule('leg-raise-height', 'ankle'), BENT_KNEES, createTempoRule(0.8, 'hip')],
});
