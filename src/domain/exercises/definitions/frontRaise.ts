import { MET_VALUES, PLACEMENTS } from '../constants';
import { BENT_ELBOWS, createRangeRule, createTempoRule, TORSO_SWING } from '../formRules';
import { ARMS_RISE, FEET_PLANTED, HIPS_LEVEL, TORSO_ABOVE_HIPS, TORSO_STEADY } from '../postures';
import { defineExercise } from '../types';

export const frontRaise = defineExercise({
  id: 'front-raise',
  category: 'shoulders',
  equipment: 'dumbbells',
  primaryMuscles: ['frontDeltoid'],
  secondaryMuscles: ['sideDeltoid', 'chest', 'serratus'],
  beta: true,
  proOnly: true,
  metValue: MET_VALUES.resistanceTraining,
  placement: PLACEMENTS.upperBodySide,
  mode: 'reps',
  tracking: {
    keyJoint: 'shoulder',
    signal: 'armElevation',
    direction: 'increasing',
    pattern: 'each-side',
    startDegrees: 95,
    targetDegrees: 68,
    minExcursionDegrees: 35,
    minRepIntervalMs: 800,
    posture: [TORSO_ABOVE_HIPS],
    movement: [
      TORSO_STEADY,
      HIPS_LEVEL,
      FEET_PLANTED,
      ARMS_RISE,
      { measurement: 'upperArmElevation', statistic: 'change', min: 22 },
      { measurement: 'elbowAngle', statistic: 'change', min: -80 },
    ],
  },
  formRules: [
    createRangeRule('raise-height', 'elbow'),
    BENT_ELBOWS,
    TORSO_SWING,
    createTempoRule(1, 'shoulder'),
  ],
});
