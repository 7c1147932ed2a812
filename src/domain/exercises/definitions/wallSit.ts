import { MET_VALUES, PLACEMENTS } from '../constants';
import { ALL_VIEWS, TORSO_LEAN } from '../formRules';
import { TORSO_UPRIGHT } from '../postures';
import { defineExercise } from '../types';

export const wallSit = defineExercise({
  id: 'wall-sit',
  category: 'legs',
  equipment: 'none',
  primaryMuscles: ['quadriceps'],
  secondaryMuscles: ['glutes', 'calves', 'adductors'],
  beta: false,
  proOnly: false,
  metValue: MET_VALUES.moderateCalisthenics,
  placement: PLACEMENTS.standingSide,
  mode: 'hold',
  tracking: {
    keyJoint: 'knee',
    posture: [
      TORSO_UPRIGHT,
      { measurement: 'kneeAngle', max: 145 },
      { measurement: 'thighInclination', min: 35 },
    ],
    movement: [{ measurement: 'thighInclination', statistic: 'range', max: 12 }],
    tolerance: [
      { measurement: 'kneeAngle', min: 55, max: 125 },
      { measurement: 'thighInclination', min: 50 },
      { measurement: 'torsoInclination', max: 30 },
      { measurement: 'thighDifference', max: 35 },
      { measurement: 'hipHeight', min: 0.4 },
    ],
  },
  formRules: [
    {
      faultId: 'insufficient-range',
      messageId: 'high-hips',
      landmark: 'hip',
      metric: { measurement: 'kneeAngle', statistic: 'median' },
      tolerance: 112,
      limit: 140,
      weight: 40,
      views: ALL_VIEWS,
    },
    { ...TORSO_LEAN, messageId: 'wall-lean', tolerance: 22, limit: 45 },
  ],
});
