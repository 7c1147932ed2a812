import { MET_VALUES, PLACEMENTS } from '../constants';
import { defineExercise } from '../types';
import { bicepsCurl } from './bicepsCurl';

export const hammerCurl = defineExercise({
  ...bicepsCurl,
  id: 'hammer-curl',
  category: 'arms',
  equipment: 'dumbbells',
  primaryMuscles: ['biceps', 'forearms'],
  secondaryMuscles: ['frontDeltoid'],
  beta: true,
  proOnly: true,
  metValue: MET_VALUES.resistanceTraining,
  placement: PLACEMENTS.upperBodySide,
});
