import { EXERCISE_IDS, type ExerciseId } from '../exercises/catalogue';
import { squat } from './movements/squat';
import type { Movement } from './types';

export const MOVEMENTS = Object.fromEntries(EXERCISE_IDS.map((id) => [id, squat])) as Record<
  ExerciseId,
  Movement
>;
