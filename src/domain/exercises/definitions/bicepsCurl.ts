import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, createTempoRule, ELBOW_DRIFT, ELBOW_LOCKOUT, TORSO_SWING } from '../formRules';
import { TORSO_UPRIGHT } from '../postures';
import { defineExercise } from '../types';

export const bicepsCurl = defineExercise({
  id: 'biceps-curl',
  category: 'arms',
  equipment: 'dumbbells',
  primaryMuscles: ['biceps'],
  secondaryMuscles: ['forearms'],
  beta: true,
  proOnly: false,
  metValue: MET_VALUES.resistanceTraining,
  placement: PLACEMENTS.upperBodySide,
  mode: 'reps',
  tracking: {
    keyJoint: 'elbow',
    signal: 'elbowAngle',
    countsEachSide: true,
    startDegrees: 115,
    targetDegrees: 100,
    minExcursionDegrees: 40,
    posture: [TORSO_UPRIGHT],
    movement: [],
  },
  formRules: [
    createRangeRule('curl-height', 'wrist'),
    ELBOW_DRIFT,
    TORSO_SWING,
    ELBOW_LOCKOUT,
    createTempoRule(0.8, 'elbow'),
  ],
});
