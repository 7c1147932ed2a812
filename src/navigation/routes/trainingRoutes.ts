/* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate each screen at launch. */
import type { TrainingParams } from '../params/trainingParams';
import type { RouteTable } from '../types';

export const TRAINING_ROUTES: RouteTable<TrainingParams> = {
  ManualLog: { getComponent: () => require('../../screens/manualLog/ManualLogScreen').ManualLogScreen },
  WorkoutSummary: {
    getComponent: () => require('../../screens/workoutSummary/WorkoutSummaryScreen').WorkoutSummaryScreen,
    options: { gestureEnabled: false },
  },
  ProgramDetail: {
    getComponent: () => require('../../screens/programs/ProgramDetailScreen').ProgramDetailScreen,
    path: 'programs/:programId',
  },
  RoutineBuilder: {
    getComponent: () => require('../../screens/routines/RoutineBuilderScreen').RoutineBuilderScreen,
    path: 'routines/new',
  },
  Quiz: { getComponent: () => require('../../screens/onboarding/QuizScreen').QuizScreen },
};
