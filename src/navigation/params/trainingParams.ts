import type { ExerciseId } from '../../domain/exercises/catalogue';

export type TrainingParams = {
  ManualLog: { exerciseId?: ExerciseId } | undefined;
};
