import type { FeatureParams, RouteDefinition, RouteTable } from '../types';
import { TRAINING_ROUTES } from './trainingRoutes';
import { WORKOUT_ROUTES } from './workoutRoutes';

const ROUTES: RouteTable<FeatureParams> = { ...TRAINING_ROUTES, ...WORKOUT_ROUTES };

/** `RouteTable` has already checked each component against its parameters. */
export const ROUTE_ENTRIES = Object.entries(ROUTES) as [keyof FeatureParams, RouteDefinition<object>][];
