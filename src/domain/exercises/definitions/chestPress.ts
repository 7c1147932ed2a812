import { MET_VALUES, PLACEMENTS } from '../constants';
import { ARM_ASYMMETRY, createRangeRule, createTempoRule } from '../formRules';
import { FACE_UP, FOREARMS_UP, TORSO_STEADY } from '../postures';
import { defineExercise } from '../types';

export const chestPress = defineExercise({
  id: 'chest-press',
  category: 'chest',
  equipment: 'dumbbells',
  primaryMuscles: ['chest'],
  secondaryMuscles: ['triceps', 'frontDeltoid'],
  beta: true,
  proOnly: false,
  metValue: MET_VALUES.resistanceTraining,
  placement: PLACEMENTS.floorSide,
  mode: 'reps',
  tracking: {
    keyJoint: 'elbow',
    signal: 'elbowAngle',
    direction: 'increasing',
    pattern: 'either-end',
    startDegrees: 115,
    targetDegrees: 128,
    minExcursionDegrees: 30,
    minRepIntervalMs: 800,
    posture: [FACE_UP, FOREARMS_UP],
    movement: [TORSO_STEADY, { measurement: 'torsoInclination', statistic: 'median', min: 30 }],
  },
  formRules: [
    createRangeRule('press-height', 'elbow'),
    {
      ...ARM_ASYMMETRY,
      metric: { measurement: 'elbowAsymmetry', statistic: 'peak' },
      tolerance: 32,
      limit: 60,
    },
    createTempoRule(1.1, 'elbow'),
  ],
});
