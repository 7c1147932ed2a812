/** Conditions that several exercises share. They only identify a movement; form rules score it. */
import type { MovementCondition, PostureCondition } from './types';

export const TORSO_UPRIGHT: PostureCondition = { measurement: 'torsoInclination', max: 50 };
export const TORSO_ABOVE_HIPS: PostureCondition = { measurement: 'torsoInclination', max: 90 };
export const TORSO_HORIZONTAL: PostureCondition = { measurement: 'torsoInclination', min: 45 };
export const FACE_UP: PostureCondition = { measurement: 'chestDirection', max: 70 };
export const FACE_DOWN: PostureCondition = { measurement: 'chestDirection', min: 105 };
export const HANDS_ON_FLOOR: PostureCondition = { measurement: 'wristHeight', max: 0.9 };
export const FOREARMS_UP: PostureCondition = { measurement: 'forearmElevation', min: 95 };

export const STARTS_STANDING: MovementCondition = { measurement: 'hipHeight', statistic: 'start', min: 1 };
export const HIPS_DESCEND: MovementCondition = { measurement: 'hipHeight', statistic: 'change', max: -0.07 };
export const TORSO_STEADY: MovementCondition = {
  measurement: 'torsoInclination',
  statistic: 'range',
  max: 35,
};
export const HIPS_LEVEL: MovementCondition = {
  measurement: 'thighInclination',
  statistic: 'change',
  min: -35,
  max: 35,
  isOptional: true,
};
export const FEET_PLANTED: MovementCondition = {
  measurement: 'stanceWidth',
  statistic: 'change',
  max: 0.4,
  isOptional: true,
};
export const ARMS_RISE: MovementCondition = { measurement: 'armImageHeight', statistic: 'change', min: 0 };
export const ARMS_DESCEND: MovementCondition = { measurement: 'armImageHeight', statistic: 'change', max: 0 };
