import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, HIP_PIKE, SLOW_TEMPO } from '../formRules';
import { TORSO_HORIZONTAL } from '../postures';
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
  placement: PLACEMENTS.floorSide,
  mode: 'reps',
  tracking: {
    keyJoint: 'hip',
    signal: 'hipAngle',
    countsEachSide: true,
    startDegrees: 120,
    targetDegrees: 105,
    minExcursionDegrees: 35,
    posture: [TORSO_HORIZONTAL],
    movement: [],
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
