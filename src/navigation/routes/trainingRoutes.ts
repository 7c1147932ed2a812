import { ManualLogScreen } from '../../screens/manualLog/ManualLogScreen';
import { WorkoutSummaryScreen } from '../../screens/workoutSummary/WorkoutSummaryScreen';
import type { TrainingParams } from '../params/trainingParams';
import type { RouteTable } from '../types';

export const TRAINING_ROUTES: RouteTable<TrainingParams> = {
  ManualLog: { component: ManualLogScreen },
  WorkoutSummary: { component: WorkoutSummaryScreen },
};
