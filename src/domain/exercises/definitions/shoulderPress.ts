import { MET_VALUES, PLACEMENTS } from '../constants';
import { ARM_ASYMMETRY, BACKWARD_LEAN, createRangeRule, createTempoRule } from '../formRules';
import { ARMS_RISE, FOREARMS_UP, TORSO_UPRIGHT } from '../postures';
import { defineExercise } from '../types';

export const shoulderPress = defineExercise({
  id: 'shoulder-press',
  category: 'shoulders',
  equipment: 'dumbbells',
  primaryMuscles: ['frontDeltoid', 'sideDeltoid'],
  secondaryMuscles: ['triceps', 'traps', 'serratus'],
  beta: false,
  proOnly: false,
  metValue: MET_VALUES.resistanceTraining,
  placement: PLACEMENTS.upperBodyFront,
  mode: 'reps',
  tracking: {
    keyJoint: 'elbow',
    signal: 'upperArmElevation',
    direction: 'increasing',
    pattern: 'either-end',
    startDegrees: 110,
    targetDegrees: 118,
    minExcursionDegrees: 30,
    minRepIntervalMs: 800,
    posture: [TORSO_UPRIGHT, FOREARMS_UP],
    movement: [ARMS_RISE, { measurement: 'elbowAngle', statistic: 'change', min: 12 }],
  },
  formRules: [
    createRangeRule('press-height', 'elbow'),
    ARM_ASYMMETRY,
    BACKWARD_LEAN,
    createTempoRule(1.1, 'elbow'),
  ],
});
