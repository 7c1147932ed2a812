import type { ExerciseParams } from '../params/exerciseParams';
import type { RouteTable } from '../types';

export const EXERCISE_ROUTES: RouteTable<ExerciseParams> = {};
