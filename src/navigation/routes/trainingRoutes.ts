import { ManualLogScreen } from '../../screens/manualLog/ManualLogScreen';
import { QuizScreen } from '../../screens/onboarding/QuizScreen';
import { ProgramDetailScreen } from '../../screens/programs/ProgramDetailScreen';
import { RoutineBuilderScreen } from '../../screens/routines/RoutineBuilderScreen';
import { WorkoutSummaryScreen } from '../../screens/workoutSummary/WorkoutSummaryScreen';
import type { TrainingParams } from '../params/trainingParams';
import type { RouteTable } from '../types';

export const TRAINING_ROUTES: RouteTable<TrainingParams> = {
  ManualLog: { component: ManualLogScreen },
  WorkoutSummary: { component: WorkoutSummaryScreen, options: { gestureEnabled: false } },
  ProgramDetail: { component: ProgramDetailScreen, path: 'programs/:programId' },
  RoutineBuilder: { component: RoutineBuilderScreen, path: 'routines/new' },
  Quiz: { component: QuizScreen },
};
