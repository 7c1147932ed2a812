import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, createTempoRule, ELBOW_LOCKOUT, TORSO_SWING } from '../formRules';
import { ARMS_RISE, FOREARMS_UP, TORSO_UPRIGHT } from '../postures';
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
    signal: 'apparentElbowAngle',
    direction: 'decreasing',
    startDegrees: 115,
    targetDegrees: 108,
    minExcursionDegrees: 40,
    minRepIntervalMs: 800,
    posture: [TORSO_UPRIGHT, FOREARMS_UP],
    movement: [ARMS_RISE, { measurement: 'upperArmElevation', statistic: 'change', max: -15 }],
  },
  formRules: [
    createRangeRule('pull-up-height', 'elbow'),
    ELBOW_LOCKOUT,
    { ...TORSO_SWING, tolerance: 20, limit: 40 },
    createTempoRule(1.2, 'elbow'),
  ],
});
