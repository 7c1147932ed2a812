import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, KNEE_VALGUS, STANCE_TOO_NARROW, TORSO_LEAN } from '../formRules';
import { defineExercise } from '../types';
import { squat } from './squat';

export const sumoSquat = defineExercise({
  ...squat,
  id: 'sumo-squat',
  category: 'legs',
  equipment: 'none',
  primaryMuscles: ['glutes', 'adductors', 'quadriceps'],
  secondaryMuscles: ['hamstrings', 'calves'],
  beta: true,
  proOnly: true,
  metValue: MET_VALUES.squatsAndDeadlifts,
  placement: PLACEMENTS.standingFront,
  formRules: [
    createRangeRule('squat-depth', 'hip'),
    { ...KNEE_VALGUS, tolerance: 0.85, limit: 0.55 },
    STANCE_TOO_NARROW,
    TORSO_LEAN,
  ],
});
