import { MET_VALUES, PLACEMENTS } from '../constants';
import { BACKWARD_LEAN, createRangeRule, SLOW_TEMPO } from '../formRules';
import { TORSO_UPRIGHT } from '../postures';
import { defineExercise } from '../types';

export const highKnees = defineExercise({
  id: 'high-knees',
  category: 'cardio',
  equipment: 'none',
  primaryMuscles: ['hipFlexors', 'quadriceps'],
  secondaryMuscles: ['calves', 'abs', 'glutes'],
  beta: true,
  proOnly: false,
  metValue: MET_VALUES.vigorousCalisthenics,
  placement: PLACEMENTS.standingSide,
  mode: 'reps',
  tracking: {
    keyJoint: 'hip',
    signal: 'hipAngle',
    countsEachSide: true,
    startDegrees: 140,
    targetDegrees: 125,
    minExcursionDegrees: 35,
    posture: [TORSO_UPRIGHT],
    movement: [],
  },
  formRules: [createRangeRule('knee-height', 'knee'), BACKWARD_LEAN, SLOW_TEMPO],
});
