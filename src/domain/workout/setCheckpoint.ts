import { z } from 'zod';

import { setRecordSchema } from '../training/session';
import { reduceWorkout } from './reduceWorkout';
import { repRecordSchema, type Workout } from './workout';

/** The result that a running camera set had at `savedAtMs`. */
export const setCheckpointSchema = z.object({
  workoutId: z.string(),
  setIndex: z.int(),
  savedAtMs: z.number(),
  result: z.object({ record: setRecordSchema, reps: z.array(repRecordSchema), durationMs: z.number() }),
});

export type SetCheckpoint = z.infer<typeof setCheckpointSchema>;

/** Ends the current set at `checkpoint`. The checkpoint of any other set changes nothing. */
export function applySetCheckpoint(workout: Workout, checkpoint: SetCheckpoint | null): Workout {
  if (checkpoint?.workoutId !== workout.id || checkpoint.setIndex !== workout.setIndex) return workout;
  const endMs = Math.max(checkpoint.savedAtMs, workout.lastActionAtMs);
  return reduceWorkout(workout, { type: 'finish-camera-set', ...checkpoint.result }, endMs);
}
