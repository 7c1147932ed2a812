import { getExercise, type ExerciseId } from '../exercises/catalogue';
import type { WorkoutPlan } from '../training/plan';
import { findProgram } from '../training/programs/catalogue';

/** Returns true if starting `plan`, or a camera set of `exerciseId` within it, needs Pro. */
export function isProWorkout(plan: WorkoutPlan, exerciseId?: ExerciseId): boolean {
  if (findProgram(plan.program?.programId)?.proOnly) return true;
  if (exerciseId && getExercise(exerciseId).proOnly) return true;
  return plan.items.some((item) => getExercise(item.exerciseId).proOnly);
}
