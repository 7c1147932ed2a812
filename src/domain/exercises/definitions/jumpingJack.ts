import { MET_VALUES, PLACEMENTS } from '../constants';
import { BENT_ELBOWS, createRangeRule, STANCE_TOO_NARROW } from '../formRules';
import { TORSO_UPRIGHT } from '../postures';
import { defineExercise } from '../types';

export const jumpingJack = defineExercise({
  id: 'jumping-jack',
  category: 'cardio',
  equipment: 'none',
  primaryMuscles: ['calves', 'sideDeltoid'],
  secondaryMuscles: ['abductors', 'adductors', 'quadriceps'],
  beta: true,
  proOnly: false,
  metValue: MET_VALUES.vigorousCalisthenics,
  placement: PLACEMENTS.standingFront,
  mode: 'reps',
  tracking: {
    keyJoint: 'shoulder',
    signal: 'shoulderAngle',
    startDegrees: 70,
    targetDegrees: 110,
    minExcursionDegrees: 60,
    posture: [TORSO_UPRIGHT],
    movement: [],
  },
  formRules: [
    createRangeRule('jack-height', 'wrist'),
    { ...STANCE_TOO_NARROW, tolerance: 1.2, limit: 0.7 },
    { ...BENT_ELBOWS, tolerance: 105, limit: 70 },
  ],
});
