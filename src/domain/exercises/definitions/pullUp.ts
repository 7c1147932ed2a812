import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, createTempoRule, ELBOW_LOCKOUT, TORSO_SWING } from '../formRules';
import { TORSO_UPRIGHT } from '../postures';
import { defineExercise } from '../types';

export const pullUp = defineExercise({
  id: 'pull-up',
  category: 'back',
  equipment: 'bar',
  primaryMuscles: ['lats'],
  secondaryMuscles: ['biceps', 'upperBack', 'forearms', 'rearDeltoid'],
  beta: true,
  proOnly: true,
  metValue: MET_VALUES.vigorousCalisthenics,
  placement: PLACEMENTS.standingFront,
  mode: 'reps',
  tracking: {
    keyJoint: 'elbow',
    signal: 'elbowAngle',
    startDegrees: 120,
    targetDegrees: 100,
    minExcursionDegrees: 40,
    posture: [TORSO_UPRIGHT],
    movement: [],
  },
  formRules: [
    createRangeRule('pull-up-height', 'elbow'),
    ELBOW_LOCKOUT,
    { ...TORSO_SWING, tolerance: 20, limit: 40 },
    createTempoRule(0.8, 'elbow'),
  ],
});
