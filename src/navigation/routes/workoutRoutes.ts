import { WorkoutScreen } from '../../screens/workout/WorkoutScreen';
import type { WorkoutParams } from '../params/workoutParams';
import type { RouteTable } from '../types';

export const WORKOUT_ROUTES: RouteTable<WorkoutParams> = {
  Workout: { component: WorkoutScreen, path: 'workout' },
  CameraSet: { component: WorkoutScreen },
};
