import { ExerciseDetailScreen } from '../../screens/exercises/ExerciseDetailScreen';
import { FormCorrectionScreen } from '../../screens/exercises/FormCorrectionScreen';
import type { ExerciseParams } from '../params/exerciseParams';
import type { RouteTable } from '../types';

export const EXERCISE_ROUTES: RouteTable<ExerciseParams> = {
  ExerciseDetail: { component: ExerciseDetailScreen, path: 'exercises/:exerciseId' },
  FormCorrection: { component: FormCorrectionScreen },
};
