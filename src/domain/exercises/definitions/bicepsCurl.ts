import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, createTempoRule, ELBOW_DRIFT, ELBOW_LOCKOUT, TORSO_SWING } from '../formRules';
import { HIPS_LEVEL, TORSO_UPRIGHT } from '../postures';
import { defineExercise } from '../types';

export const bicepsCurl = defineExercise({
  id: 'biceps-curl',
  category: 'arms',
  equipment: 'dumbbells',
  primaryMuscles: ['biceps'],
  secondaryMuscles: ['forearms'],
  beta: false,
  proOnly: false,
  metValue: MET_VALUES.resistanceTraining,
  placement: PLACEMENTS.upperBodySide,
  mode: 'reps',
  tracking: {
    keyJoint: 'elbow',
    signal: 'elbowAngle',
    direction: 'decreasing',
    pattern: 'each-side',
    startDegrees: 100,
    targetDegrees: 104,
    minExcursionDegrees: 30,
    minRepIntervalMs: 700,
    posture: [TORSO_UPRIGHT],
    movement: [
      HIPS_LEVEL,
      { measurement: 'upperArmElevation', statistic: 'start', max: 60 },
      { measurement: 'forearmElevation', statistic: 'change', min: 25 },
      { measurement: 'upperArmElevation', statistic: 'peak', max: 105 },
    ],
  },
  formRules: [
    createRangeRule('curl-height', 'wrist'),
    ELBOW_DRIFT,
    TORSO_SWING,
    ELBOW_LOCKOUT,
    createTempoRule(1.1, 'elbow'),
  ],
});
