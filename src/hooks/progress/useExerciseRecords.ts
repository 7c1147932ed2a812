import type { ExerciseId } from '../../domain/exercises/catalogue';
import type { PersonalRecord } from '../../domain/progress/records';
import { useProgress } from './useProgress';

/** Returns the current record of each kind that `exerciseId` has. */
export function useExerciseRecords(exerciseId: ExerciseId): PersonalRecord[] {
  return useProgress().exercises.find((exercise) => exercise.exerciseId === exerciseId)?.currentRecords ?? [];
}
