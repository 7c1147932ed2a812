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
  beta: false,
  proOnly: false,
  metValue: MET_VALUES.lightCalisthenics,
  placement: PLACEMENTS.floorSide,
  mode: 'hold',
  tracking: {
    keyJoint: 'hip',
    posture: [
      TORSO_HORIZONTAL,
      { measurement: 'chestDirection', min: 125 },
      { measurement: 'supportHeight', min: 0.2 },
    ],
    movement: [
      { measurement: 'elbowAngle', statistic: 'range', max: 20 },
      { measurement: 'kneeAngle', statistic: 'range', max: 25 },
    ],
    tolerance: [
      { measurement: 'hipDeviation', min: -40, max: 12 },
      { measurement: 'kneeAngle', min: 130 },
    ],
  },
  formRules: [HIP_SAG, HIP_PIKE],
});
