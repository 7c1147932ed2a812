import { MET_VALUES, PLACEMENTS } from '../constants';
import { ARM_ASYMMETRY, createRangeRule, createTempoRule } from '../formRules';
import { TORSO_HORIZONTAL } from '../postures';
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
    startDegrees: 115,
    targetDegrees: 130,
    minExcursionDegrees: 35,
    posture: [TORSO_HORIZONTAL],
    movement: [],
  },
  formRules: [createRangeRule('press-height', 'elbow'), ARM_ASYMMETRY, createTempoRule(0.8, 'elbow')],
});
