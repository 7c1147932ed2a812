import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, KNEE_VALGUS, TORSO_LEAN } from '../formRules';
import { defineExercise } from '../types';
import { squat } from './squat';

export const jumpSquat = defineExercise({
  ...squat,
  id: 'jump-squat',
  category: 'cardio',
  equipment: 'none',
  primaryMuscles: ['quadriceps', 'glutes'],
  secondaryMuscles: ['calves', 'hamstrings'],
  beta: true,
  proOnly: true,
  metValue: MET_VALUES.vigorousIntervals,
  placement: PLACEMENTS.standingFront,
  formRules: [createRangeRule('squat-depth', 'hip'), KNEE_VALGUS, TORSO_LEAN],
});
