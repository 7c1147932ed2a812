import { CameraSetScreen } from '../../screens/cameraSet/CameraSetScreen';
import type { WorkoutParams } from '../params/workoutParams';
import type { RouteTable } from '../types';

export const WORKOUT_ROUTES: RouteTable<WorkoutParams> = {
  CameraSet: { component: CameraSetScreen },
};
