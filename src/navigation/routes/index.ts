import type { FeatureParams, RouteDefinition, RouteTable } from '../types';
import { EXERCISE_ROUTES } from './exerciseRoutes';
import { PROGRESS_ROUTES } from './progressRoutes';
import { SETTINGS_ROUTES } from './settingsRoutes';
import { SOCIAL_ROUTES } from './socialRoutes';
import { TRAINING_ROUTES } from './trainingRoutes';
import { WORKOUT_ROUTES } from './workoutRoutes';

const ROUTES: RouteTable<FeatureParams> = {
  ...EXERCISE_ROUTES,
  ...PROGRESS_ROUTES,
  ...SETTINGS_ROUTES,
  ...SOCIAL_ROUTES,
  ...TRAINING_ROUTES,
  ...WORKOUT_ROUTES,
};

export const ROUTE_ENTRIES = Object.entries(ROUTES) as [keyof FeatureParams, RouteDefinition][];
