/* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate each screen at launch. */
import type { ExerciseParams } from '../params/exerciseParams';
import type { RouteTable } from '../types';

export const EXERCISE_ROUTES: RouteTable<ExerciseParams> = {
  ExerciseDetail: {
    getComponent: () => require('../../screens/exercises/ExerciseDetailScreen').ExerciseDetailScreen,
    path: 'exercises/:exerciseId',
  },
  FormCorrection: {
    getComponent: () => require('../../screens/exercises/FormCorrectionScreen').FormCorrectionScreen,
  },
};
