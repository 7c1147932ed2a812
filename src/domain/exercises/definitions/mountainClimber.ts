import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, HIP_PIKE, SLOW_TEMPO } from '../formRules';
import { FACE_DOWN, HANDS_ON_FLOOR, TORSO_HORIZONTAL, TORSO_STEADY } from '../postures';
import { defineExercise } from '../types';

export const mountainClimber = defineExercise({
  id: 'mountain-climber',
  category: 'cardio',
  equipment: 'none',
  primaryMuscles: ['abs', 'hipFlexors'],
  secondaryMuscles: ['frontDeltoid', 'quadriceps', 'obliques'],
  beta: true,
  proOnly: false,
  metValue: MET_VALUES.vigorousCalisthenics,
  isAlternating: true,
  placement: PLACEMENTS.floorSide,
  mode: 'reps',
  tracking: {
    keyJoint: 'hip',
    signal: 'hipAngle',
    direction: 'decreasing',
    pattern: 'each-side',
    startDegrees: 105,
    targetDegrees: 118,
    minExcursionDegrees: 25,
    minRepIntervalMs: 200,
    posture: [FACE_DOWN, HANDS_ON_FLOOR, TORSO_HORIZONTAL],
    movement: [TORSO_STEADY],
  },
  formRules: [
    createRangeRule('knee-drive', 'knee'),
    {
      ...HIP_PIKE,
      metric: { measurement: 'torsoInclination', statistic: 'median' },
      tolerance: 102,
      limit: 125,
    },
    SLOW_TEMPO,
  ],
});
