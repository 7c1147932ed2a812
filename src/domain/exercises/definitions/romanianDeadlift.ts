import { MET_VALUES, PLACEMENTS } from '../constants';
import { BENT_KNEES, createRangeRule, createTempoRule, HIP_LOCKOUT } from '../formRules';
import { defineExercise } from '../types';

export const romanianDeadlift = defineExercise({
  id: 'romanian-deadlift',
  category: 'legs',
  equipment: 'dumbbells',
  primaryMuscles: ['hamstrings', 'glutes'],
  secondaryMuscles: ['lowerBack', 'forearms', 'traps'],
  beta: true,
  proOnly: true,
  metValue: MET_VALUES.squatsAndDeadlifts,
  placement: PLACEMENTS.standingSide,
  mode: 'reps',
  tracking: {
    keyJoint: 'hip',
    signal: 'hipAngle',
    startDegrees: 130,
    targetDegrees: 115,
    minExcursionDegrees: 40,
    posture: [],
    movement: [],
  },
  formRules: [
    createRangeRule('hinge-depth', 'hip'),
    { ...BENT_KNEES, tolerance: 125 },
    HIP_LOCKOUT,
    createTempoRule(0.8, 'hip'),
  ],
});
