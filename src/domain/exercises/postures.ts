import type { PostureCondition } from './types';

export const TORSO_UPRIGHT: PostureCondition = { measurement: 'torsoInclination', max: 45 };
export const TORSO_ABOVE_HIPS: PostureCondition = { measurement: 'torsoInclination', max: 85 };
export const TORSO_HORIZONTAL: PostureCondition = { measurement: 'torsoInclination', min: 45 };
