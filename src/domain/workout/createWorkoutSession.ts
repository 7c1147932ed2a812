import { calculateMean } from '../math';
import { estimateCalories } from '../training/calories';
import { getTarget } from '../training/plannedSets';
import { setRecordSchema, type Session } from '../training/session';
import { getRecordCount, listRecords, type Workout } from './workout';

interface SessionContext extends Pick<Session, 'deviceId' | 'avgHeartRate'> {
  bodyWeightKg: number | null;
}

/** Returns the mean over planned sets of min(1, achieved ÷ target). A skipped set is 0. */
function calculateCompletion(workout: Workout): number {
  const fractions = workout.sets
    .filter((set) => set.isPlanned)
    .map((set) => {
      const count = set.record ? getRecordCount(set.record) : 0;
      return Math.min(1, count / Math.max(1, getTarget(set)));
    });
  return calculateMean(fractions) ?? 0;
}

/** Returns null for a workout without a finished set. */
export function createWorkoutSession(
  workout: Workout,
  { bodyWeightKg, ...context }: SessionContext,
): Omit<Session, 'updatedAt'> | null {
  const records = listRecords(workout);
  if (records.length === 0) return null;
  const durationSeconds = Math.round(workout.durationMs / 1000);
  return {
    ...context,
    id: workout.id,
    startedAt: new Date(workout.startedAtMs).toISOString(),
    endedAt: new Date(Math.max(workout.startedAtMs, workout.lastActionAtMs)).toISOString(),
    localDate: workout.localDate,
    source: records.every((record) => record.isManual) ? 'manual' : 'camera',
    durationSeconds,
    calories: estimateCalories(records, durationSeconds, bodyWeightKg),
    program: workout.program && { ...workout.program, completion: calculateCompletion(workout) },
    routineName: workout.routineName,
    sets: records.map((record) => setRecordSchema.parse(record)),
  };
}
