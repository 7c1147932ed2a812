import { MET_VALUES, PLACEMENTS } from '../constants';
import { BENT_ELBOWS, createRangeRule, createTempoRule, TORSO_SWING } from '../formRules';
import { defineExercise } from '../types';
import { lateralRaise } from './lateralRaise';

export const frontRaise = defineExercise({
  ...lateralRaise,
  id: 'front-raise',
  category: 'shoulders',
  equipment: 'dumbbells',
  primaryMuscles: ['frontDeltoid'],
  secondaryMuscles: ['sideDeltoid', 'chest', 'serratus'],
  beta: true,
  proOnly: true,
  metValue: MET_VALUES.resistanceTraining,
  placement: PLACEMENTS.upperBodySide,
  formRules: [
    createRangeRule('raise-height', 'elbow'),
    BENT_ELBOWS,
    TORSO_SWING,
    createTempoRule(0.8, 'shoulder'),
  ],
});
