import type { WorkoutStatus } from './workoutStatus';

export const WORKOUT_URL = 'formcue://workout';

/** iOS's Live Activity, or Android's ongoing notification. Callers wait for one call before the next. */
export interface LiveActivity {
  needsNotificationPermission: boolean;
  /** Starts the activity, or updates the running one. */
  showStatus(status: WorkoutStatus): Promise<void>;
  /** Also ends an activity that an earlier process left behind. */
  endActivity(): Promise<void>;
}
