import { MET_VALUES, PLACEMENTS } from '../constants';
import { createRangeRule, ELBOW_LOCKOUT, HIP_PIKE, HIP_SAG } from '../formRules';
import { defineExercise } from '../types';
import { pushUp } from './pushUp';

export const kneePushUp = defineExercise({
  ...pushUp,
  id: 'knee-push-up',
  category: 'chest',
  equipment: 'none',
  primaryMuscles: ['chest'],
  secondaryMuscles: ['triceps', 'frontDeltoid', 'abs'],
  beta: true,
  proOnly: false,
  metValue: MET_VALUES.moderateCalisthenics,
  placement: PLACEMENTS.floorSide,
  formRules: [
    createRangeRule('push-up-depth', 'elbow'),
    { ...HIP_SAG, metric: { measurement: 'kneelingHipDeviation', statistic: 'median' } },
    { ...HIP_PIKE, metric: { measurement: 'kneelingHipDeviation', statistic: 'median' } },
    ELBOW_LOCKOUT,
  ],
});
