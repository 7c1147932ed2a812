import type { ExerciseId } from '../../domain/exercises/catalogue';
import type { WorkoutPlan } from '../../domain/training/plan';

/** Both routes show the workout player, which clears their parameters once it has acted on them. */
export type WorkoutParams = {
  /** Starts `plan`. Without one, it resumes the open workout. */
  Workout: { plan?: WorkoutPlan } | undefined;
  /** Starts a camera set of one exercise in a free workout. */
  CameraSet: { exerciseId?: ExerciseId };
};
