import { MET_VALUES, PLACEMENTS } from '../constants';
import { defineExercise } from '../types';
import { lunge } from './lunge';

export const reverseLunge = defineExercise({
  ...lunge,
  id: 'reverse-lunge',
  category: 'legs',
  equipment: 'none',
  primaryMuscles: ['glutes', 'quadriceps'],
  secondaryMuscles: ['hamstrings', 'calves'],
  beta: true,
  proOnly: false,
  metValue: MET_VALUES.moderateCalisthenics,
  isAlternating: true,
  placement: PLACEMENTS.standingSide,
});
