import { z } from 'zod';

import { getLocalDate } from '../dates';
import { getExercise, type ExerciseId } from '../exercises/catalogue';
import { FAULT_IDS } from '../exercises/faults';
import { clampValue } from '../math';
import { plannedSetSchema, workoutPlanSchema, type WorkoutPlan } from '../training/plan';
import { setRecordSchema, type SetRecord } from '../training/session';

export const repRecordSchema = z.object({
  isPartial: z.boolean(),
  startMs: z.number(),
  endMs: z.number(),
  tempoSeconds: z.number(),
  rangeDegrees: z.number(),
  score: z.number(),
  faultIds: z.array(z.enum(FAULT_IDS)),
});

const workoutSetSchema = plannedSetSchema.extend({
  /** False for a set that the user added. Only planned sets count toward completion. */
  isPlanned: z.boolean(),
  /** Null for a set that is pending or was skipped. */
  record: setRecordSchema.extend({ isManual: z.boolean() }).nullable(),
});

const phaseSchema = z.discriminatedUnion('name', [
  /** The set at `setIndex` is being performed. Without one, the user chooses an exercise. */
  z.object({ name: z.literal('set') }),
  z.object({ name: z.literal('review'), reps: z.array(repRecordSchema) }),
  /** The rest before the set at `setIndex`. */
  z.object({ name: z.literal('rest'), endsAtMs: z.number(), durationMs: z.number() }),
  z.object({ name: z.literal('complete') }),
]);

export const workoutSchema = workoutPlanSchema.omit({ items: true }).extend({
  /** Becomes the session's id. */
  id: z.string(),
  startedAtMs: z.number(),
  localDate: z.iso.date(),
  sets: z.array(workoutSetSchema),
  setIndex: z.int().nonnegative(),
  phase: phaseSchema,
  /** Sets are logged by hand until the user returns to the camera. */
  isManual: z.boolean(),
  pausedAtMs: z.number().nullable(),
  lastActionAtMs: z.number(),
  /** Workout time up to `lastActionAtMs`. */
  durationMs: z.number(),
});

export type Workout = z.infer<typeof workoutSchema>;
export type WorkoutSet = z.infer<typeof workoutSetSchema>;
export type RestPhase = Extract<Workout['phase'], { name: 'rest' }>;

export function createWorkout({ items, ...origin }: WorkoutPlan, id: string, nowMs: number): Workout {
  return {
    ...origin,
    id,
    startedAtMs: nowMs,
    localDate: getLocalDate(nowMs),
    sets: items.map((item) => ({ ...item, isPlanned: true, record: null })),
    setIndex: 0,
    phase: { name: 'set' },
    isManual: false,
    pausedAtMs: null,
    lastActionAtMs: nowMs,
    durationMs: 0,
  };
}

export function getCurrentSet(workout: Workout): WorkoutSet | undefined {
  return workout.sets.at(workout.setIndex);
}

export function isFreeWorkout(workout: Workout): boolean {
  return !workout.sets.some((set) => set.isPlanned);
}

/** Returns reps, or seconds for a hold. */
export function getRecordCount({ reps, seconds }: SetRecord): number {
  return reps + seconds;
}

export function createCountFields(
  exerciseId: ExerciseId,
  count: number,
): Pick<SetRecord, 'reps' | 'seconds'> {
  return getExercise(exerciseId).mode === 'hold' ? { reps: 0, seconds: count } : { reps: count, seconds: 0 };
}

/** Returns the finished sets in which something was counted. */
export function listRecords(workout: Workout): NonNullable<WorkoutSet['record']>[] {
  return workout.sets.flatMap(({ record }) => (record && getRecordCount(record) > 0 ? [record] : []));
}

/** Returns the current set's position, from 1, among the sets of its exercise. */
export function getSetPosition({ sets, setIndex }: Workout): { setNumber: number; setCount: number } {
  const isSameExercise = (set: WorkoutSet): boolean => set.exerciseId === sets[setIndex].exerciseId;
  return {
    setNumber: sets.slice(0, setIndex + 1).filter(isSameExercise).length,
    setCount: sets.filter(isSameExercise).length,
  };
}

/** Returns the index of the set that `add-set` repeats: during a rest, the one just finished. */
export function getRepeatableSetIndex({ sets, setIndex, phase }: Workout): number {
  return phase.name === 'rest' && sets[setIndex - 1].record ? setIndex - 1 : setIndex;
}

export function getRemainingRestMs(rest: RestPhase, pausedAtMs: number | null, nowMs: number): number {
  return clampValue(rest.endsAtMs - (pausedAtMs ?? nowMs), 0, rest.durationMs);
}
