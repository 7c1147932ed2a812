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
  beta: true,
  proOnly: true,
  metValue: MET_VALUES.resistanceTraining,
  placement: PLACEMENTS.upperBodySide,
  mode: 'reps',
  tracking: {
    keyJoint: 'elbow',
    signal: 'elbowAngle',
    startDegrees: 115,
    targetDegrees: 105,
    minExcursionDegrees: 30,
    posture: [TORSO_UPRIGHT],
    movement: [],
  },
  formRules: [
    createRangeRule('extension-range', 'wrist'),
    {
      ...ELBOW_DRIFT,
      messageId: 'overhead-elbow-drift',
      metric: { measurement: 'shoulderAngle', statistic: 'peak' },
      tolerance: 120,
      limit: 90,
    },
    BACKWARD_LEAN,
    createTempoRule(0.8, 'elbow'),
  ],
});
