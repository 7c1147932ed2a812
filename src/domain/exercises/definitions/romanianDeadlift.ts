import { MET_VALUES, PLACEMENTS } from '../constants';
import { BENT_KNEES, createRangeRule, createTempoRule, HIP_LOCKOUT } from '../formRules';
import { STARTS_STANDING } from '../postures';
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
    direction: 'decreasing',
    startDegrees: 125,
    targetDegrees: 115,
    minExcursionDegrees: 35,
    minRepIntervalMs: 900,
    posture: [],
    movement: [
      STARTS_STANDING,
      { measurement: 'torsoInclination', statistic: 'change', min: 20 },
      { measurement: 'kneeDifference', statistic: 'peak', max: 35 },
      { measurement: 'thighInclination', statistic: 'peak', max: 68 },
    ],
  },
  formRules: [
    createRangeRule('hinge-depth', 'hip'),
    { ...BENT_KNEES, tolerance: 125 },
    HIP_LOCKOUT,
    createTempoRule(1.3, 'hip'),
  ],
});
