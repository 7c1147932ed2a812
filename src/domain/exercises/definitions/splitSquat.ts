import { MET_VALUES, PLACEMENTS } from '../constants';
import { defineExercise } from '../types';
import { lunge } from './lunge';

export const splitSquat = defineExercise({
  ...lunge,
  id: 'split-squat',
  category: 'legs',
  equipment: 'none',
  primaryMuscles: ['quadriceps', 'glutes'],
  secondaryMuscles: ['hamstrings', 'adductors', 'calves'],
  beta: false,
  proOnly: true,
  metValue: MET_VALUES.squatsAndDeadlifts,
  placement: PLACEMENTS.standingSide,
});
