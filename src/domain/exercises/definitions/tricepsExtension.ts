import { MET_VALUES, PLACEMENTS } from '../constants';
import { BACKWARD_LEAN, createRangeRule, createTempoRule, ELBOW_DRIFT } from '../formRules';
import { TORSO_UPRIGHT } from '../postures';
import { defineExercise } from '../types';

export const tricepsExtension = defineExercise({
  id: 'triceps-extension',
  category: 'arms',
  equipment: 'dumbbells',
  primaryMuscles: ['triceps'],
  secondaryMuscles: ['forearms', 'abs'],
  beta: false,
  proOnly: true,
  metValue: MET_VALUES.resistanceTraining,
  placement: PLACEMENTS.upperBodySide,
  mode: 'reps',
  tracking: {
    keyJoint: 'elbow',
    signal: 'elbowAngle',
    direction: 'decreasing',
    pattern: 'either-end',
    startDegrees: 125,
    targetDegrees: 112,
    minExcursionDegrees: 35,
    minRepIntervalMs: 800,
    rangeFactorByView: { front: 0.45 },
    posture: [TORSO_UPRIGHT, { measurement: 'upperArmElevation', min: 90 }],
    movement: [{ measurement: 'upperArmElevation', statistic: 'change', min: -45 }],
  },
  formRules: [
    createRangeRule('extension-range', 'wrist'),
    {
      ...ELBOW_DRIFT,
      messageId: 'overhead-elbow-drift',
      metric: { measurement: 'upperArmElevation', statistic: 'peak' },
      tolerance: 148,
      limit: 120,
    },
    BACKWARD_LEAN,
    createTempoRule(1.1, 'elbow'),
  ],
});
