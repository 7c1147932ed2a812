import { MET_VALUES, PLACEMENTS } from '../constants';
import { HIP_PIKE, HIP_SAG } from '../formRules';
import { defineExercise } from '../types';
import { plank } from './plank';

export const sidePlank = defineExercise({
  ...plank,
  id: 'side-plank',
  category: 'core',
  equipment: 'none',
  primaryMuscles: ['obliques'],
  secondaryMuscles: ['abs', 'abductors', 'sideDeltoid'],
  beta: true,
  proOnly: true,
  metValue: MET_VALUES.lightCalisthenics,
  placement: PLACEMENTS.floorFront,
  formRules: [
    { ...HIP_SAG, views: ['front', 'oblique'] },
    { ...HIP_PIKE, views: ['front', 'oblique'] },
  ],
});
