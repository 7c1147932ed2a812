import { z } from 'zod';

import { EXERCISE_IDS } from '../exercises/catalogue';
import { getCurrentSet, type Workout } from '../workout/workout';

export const setVideoSchema = z.object({
  /** The id of the set's record. */
  id: z.string(),
  workoutId: z.string(),
  /** The recording, without overlays, in the temporary video directory. */
  fileName: z.string(),
  exerciseId: z.enum(EXERCISE_IDS),
  isLandscape: z.boolean(),
  /** The time in the set of the video's first frame. */
  startMs: z.number(),
  durationMs: z.number(),
  /** The times in the set at which the count rose, each with its new value. */
  countChanges: z.array(z.object({ timeMs: z.number(), count: z.int() })),
  /** The set's count, after any correction by the user. */
  finalCount: z.int(),
  formScore: z.int().nullable(),
  isSaved: z.boolean(),
});

export type SetVideo = z.infer<typeof setVideoSchema>;

export interface VideoOwners {
  workout: Workout | null;
  /** The finished workout whose summary is open. */
  summaryWorkoutId: string | null;
  exportQueue: readonly string[];
}

/** Returns whether the user can still play or save `video`. Any other video is deleted. */
export function isVideoInUse(
  video: SetVideo,
  { workout, summaryWorkoutId, exportQueue }: VideoOwners,
): boolean {
  const isInReview = workout !== null && getCurrentSet(workout)?.record?.id === video.id;
  if (isInReview || video.workoutId === summaryWorkoutId || exportQueue.includes(video.id)) return true;
  const isInOpenWorkout = workout?.sets.some(({ record }) => record?.id === video.id) ?? false;
  return !video.isSaved && isInOpenWorkout;
}
