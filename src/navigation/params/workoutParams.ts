import type { ExerciseId } from '../../domain/exercises/catalogue';

export type WorkoutParams = {
  /** Starts a camera set of one exercise. */
  CameraSet: { exerciseId: ExerciseId };
};
