import { MET_VALUES, PLACEMENTS } from '../constants';
import { HIP_PIKE, HIP_SAG } from '../formRules';
import { TORSO_HORIZONTAL } from '../postures';
import { defineExercise } from '../types';

export const plank = defineExercise({
  id: 'plank',
  category: 'core',
  equipment: 'none',
  primaryMuscles: ['abs'],
  secondaryMuscles: ['obliques', 'frontDeltoid', 'glutes', 'quadriceps'],
  beta: true,
  proOnly: false,
  metValue: MET_VALUES.lightCalisthenics,
  placement: PLACEMENTS.floorSide,
  mode: 'hold',
  tracking: {
    keyJoint: 'hip',
    posture: [TORSO_HORIZONTAL],
    tolerance: [{ measurement: 'hipDeviation', min: -40, max: 12 }],
  },
  formRules: [HIP_SAG, HIP_PIKE],
});
