import { MET_VALUES, PLACEMENTS } from '../constants';
import { BENT_KNEES, createRangeRule, createTempoRule } from '../formRules';
import { FACE_UP, TORSO_STEADY } from '../postures';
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
    direction: 'decreasing',
    startDegrees: 125,
    targetDegrees: 120,
    minExcursionDegrees: 35,
    minRepIntervalMs: 900,
    posture: [FACE_UP],
    movement: [
      TORSO_STEADY,
      { measurement: 'legInclination', statistic: 'change', min: 15 },
      { measurement: 'legInclination', statistic: 'peak', min: 100 },
    ],
  },
  formRules: [createRangeRule('leg-raise-height', 'ankle'), BENT_KNEES, createTempoRule(1.2, 'hip')],
});
