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
    direction: 'increasing',
    startDegrees: 95,
    targetDegrees: 115,
    minExcursionDegrees: 50,
    minRepIntervalMs: 450,
    posture: [TORSO_UPRIGHT],
    movement: [
      { measurement: 'stanceWidth', statistic: 'range', min: 0.15, isOptional: true },
      { measurement: 'shoulderAsymmetry', statistic: 'peak', min: -40, max: 40 },
      { measurement: 'strideLength', statistic: 'max', max: 0.8, isOptional: true },
      { measurement: 'stanceWidth', statistic: 'change', min: -0.05, isOptional: true },
      { measurement: 'forearmElevation', statistic: 'start', max: 125 },
      { measurement: 'wristAboveShoulder', statistic: 'start', max: 0.3 },
    ],
  },
  formRules: [
    createRangeRule('jack-height', 'wrist'),
    { ...STANCE_TOO_NARROW, tolerance: 1.2, limit: 0.7 },
    { ...BENT_ELBOWS, tolerance: 105, limit: 70 },
  ],
});
