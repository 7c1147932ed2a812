import { z } from 'zod';

import type { WorkoutPlan } from '../domain/training/plan';
import { sessionSchema, type SetRecord } from '../domain/training/session';
import { createWorkoutSession } from '../domain/workout/createWorkoutSession';
import { reduceWorkout, type WorkoutAction } from '../domain/workout/reduceWorkout';
import { applySetCheckpoint, setCheckpointSchema, type SetCheckpoint } from '../domain/workout/setCheckpoint';
import { createWorkout, workoutSchema } from '../domain/workout/workout';
import { createId } from './createId';
import { getDeviceId } from './deviceStore';
import { recordProgramSession } from './enrollmentStore';
import { getAverageHeartRate, resetAverageHeartRate } from './heartRateStore';
import { addSession, hasHistoryRecord } from './historyStore';
import { createPersistedStore } from './persistence/createPersistedStore';
import { useProfileStore } from './profileStore';

const pendingSessionSchema = sessionSchema.omit({ updatedAt: true });

type PendingSession = z.infer<typeof pendingSessionSchema>;

const workoutStateSchema = z.object({
  workout: workoutSchema.nullable(),
  /** Finished workouts stay here until history has stored them, so that a failed write loses none. */
  pendingSessions: z.array(pendingSessionSchema),
});

export const useWorkoutStore = createPersistedStore('workout', workoutStateSchema, {
  workout: null,
  pendingSessions: [],
});

/** Has its own key and no subscribers, because it changes with every rep. */
const checkpointStore = createPersistedStore(
  'setCheckpoint',
  z.object({ checkpoint: setCheckpointSchema.nullable() }),
  { checkpoint: null },
);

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

/** Stores the running camera set's `result`, so that it survives a kill. */
export function saveSetCheckpoint(result: SetCheckpoint['result']): void {
  const { workout } = useWorkoutStore.getState();
  if (!workout) return;
  const checkpoint = { workoutId: workout.id, setIndex: workout.setIndex, savedAtMs: Date.now(), result };
  void checkpointStore.saveState({ checkpoint });
}

export function clearSetCheckpoint(): void {
  if (checkpointStore.getState().checkpoint) void checkpointStore.saveState({ checkpoint: null });
}

async function moveToHistory(session: PendingSession): Promise<void> {
  await Promise.all([addSession(session), recordProgramSession(session)]);
  const { pendingSessions } = useWorkoutStore.getState();
  await useWorkoutStore.saveState({ pendingSessions: pendingSessions.filter(({ id }) => id !== session.id) });
}

/** Adds `session` to history and to its program. Resolves once a kill can no longer lose it. */
export function saveFinishedSession(session: PendingSession): Promise<void> {
  const { pendingSessions } = useWorkoutStore.getState();
  const pendingWrite = useWorkoutStore.saveState({ pendingSessions: [...pendingSessions, session] });
  void moveToHistory(session);
  return pendingWrite;
}

/** Call at launch. Completes the saves and the camera set that the previous process left unfinished. */
export function recoverWorkouts(): void {
  const { workout, pendingSessions } = useWorkoutStore.getState();
  for (const session of pendingSessions) void moveToHistory(session);
  if (!workout) return;

  // After a failed write, the stored workout can be an earlier state of one that is in history.
  if (hasHistoryRecord(workout.id)) return discardWorkout();
  void useWorkoutStore.saveState({
    workout: applySetCheckpoint(workout, checkpointStore.getState().checkpoint),
  });
  clearSetCheckpoint();
}

/** Closes the open workout, and returns its session's id, or null when it has no finished set. */
export function saveWorkout(): string | null {
  const { workout } = useWorkoutStore.getState();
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
  // `saveFinishedSession` stores this change and the pending session in one write.
  useWorkoutStore.setState({ workout: null });
  void saveFinishedSession(session);
  return session.id;
}
