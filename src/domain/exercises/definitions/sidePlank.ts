import { MET_VALUES, PLACEMENTS } from '../constants';
import { HIP_PIKE, HIP_SAG } from '../formRules';
import { TORSO_HORIZONTAL } from '../postures';
import { defineExercise } from '../types';

export const sidePlank = defineExercise({
  id: 'side-plank',
  category: 'core',
  equipment: 'none',
  primaryMuscles: ['obliques'],
  secondaryMuscles: ['abs', 'abductors', 'sideDeltoid'],
  beta: false,
  proOnly: true,
  metValue: MET_VALUES.lightCalisthenics,
  placement: PLACEMENTS.floorFront,
  mode: 'hold',
  tracking: {
    keyJoint: 'hip',
    posture: [
      TORSO_HORIZONTAL,
      { measurement: 'chestDirection', min: 50, max: 135 },
      { measurement: 'supportHeight', min: 0.2 },
    ],
    movement: [{ measurement: 'torsoInclination', statistic: 'range', max: 15 }],
    tolerance: [{ measurement: 'hipDeviation', min: -40, max: 16 }],
  },
  formRules: [
    { ...HIP_SAG, views: ['front', 'oblique'] },
    { ...HIP_PIKE, views: ['front', 'oblique'] },
  ],
});
