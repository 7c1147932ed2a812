/* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate each screen at launch. */
import type { WorkoutParams } from '../params/workoutParams';
import type { RouteTable } from '../types';

export const WORKOUT_ROUTES: RouteTable<WorkoutParams> = {
  Workout: {
    getComponent: () => require('../../screens/workout/WorkoutScreen').WorkoutScreen,
    path: 'workout',
  },
  CameraSet: { getComponent: () => require('../../screens/workout/WorkoutScreen').WorkoutScreen },
};
