import { ManualLogScreen } from '../../screens/manualLog/ManualLogScreen';
import type { TrainingParams } from '../params/trainingParams';
import type { RouteTable } from '../types';

export const TRAINING_ROUTES: RouteTable<TrainingParams> = {
  ManualLog: { component: ManualLogScreen },
};
