import { z } from 'zod';

import type { WorkoutPlan } from '../domain/training/plan';
import { sessionSchema, type SetRecord } from '../domain/training/session';
import { createWorkoutSession } from '../domain/workout/createWorkoutSession';
import { reduceWorkout, type WorkoutAction } from '../domain/workout/reduceWorkout';
import { createWorkout, workoutSchema } from '../domain/workout/workout';
import { createId } from './createId';
import { getDeviceId } from './deviceStore';
import { recordProgramSession } from './enrollmentStore';
import { getAverageHeartRate, resetAverageHeartRate } from './heartRateStore';
import { saveSession, useHistoryStore } from './historyStore';
import { createPersistedStore } from './persistence/createPersistedStore';
import { useProfileStore } from './profileStore';

const pendingSessionSchema = sessionSchema.omit({ updatedAt: true });

const workoutStateSchema = z.object({
  workout: workoutSchema.nullable(),
  /** Finished workouts stay here until history has stored them, so that a failed write loses none. */
  pendingSessions: z.array(pendingSessionSchema),
});

export const useWorkoutStore = createPersistedStore('workout', workoutStateSchema, {
  workout: null,
  pendingSessions: [],
});

/** Replaces the open workout. */
export function startWorkout(plan: WorkoutPlan): void {
  resetAverageHeartRate();
  void useWorkoutStore.saveState({ workout: createWorkout(plan, createId(), Date.now()) });
}

export function dispatchWorkoutAction(action: WorkoutAction): void {
  const { workout } = useWorkoutStore.getState();
  if (workout) void useWorkoutStore.saveState({ workout: reduceWorkout(workout, action, Date.now()) });
}

export function editSetRecord(recordId: string, changes: Partial<SetRecord>): void {
  dispatchWorkoutAction({ type: 'edit-record', recordId, changes });
}

export function discardWorkout(): void {
  void useWorkoutStore.saveState({ workout: null });
}

async function moveToHistory(session: z.infer<typeof pendingSessionSchema>): Promise<void> {
  await Promise.all([saveSession(session), recordProgramSession(session)]);
  const { pendingSessions } = useWorkoutStore.getState();
  await useWorkoutStore.saveState({ pendingSessions: pendingSessions.filter(({ id }) => id !== session.id) });
}

/** Call at launch. Completes the saves that an earlier run could not. */
export function retryPendingSessions(): void {
  for (const session of useWorkoutStore.getState().pendingSessions) void moveToHistory(session);
}

/** Closes the open workout, and returns its session's id, or null when it has no finished set. */
export function saveWorkout(): string | null {
  const { workout, pendingSessions } = useWorkoutStore.getState();
  const session =
    workout &&
    createWorkoutSession(workout, {
      deviceId: getDeviceId(),
      avgHeartRate: getAverageHeartRate(),
      bodyWeightKg: useProfileStore.getState().weightKg,
    });
  if (!session) {
    discardWorkout();
    return null;
  }
  void useWorkoutStore.saveState({ workout: null, pendingSessions: [...pendingSessions, session] });
  void moveToHistory(session);
  return session.id;
}
