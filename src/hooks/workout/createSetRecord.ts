import type { ExerciseId } from '../../domain/exercises/catalogue';
import { getAmountLimits } from '../../domain/training/plannedSets';
import type { SetRecord } from '../../domain/training/session';
import { createCountFields, listRecords } from '../../domain/workout/workout';
import { createId } from '../../store/createId';
import { useWorkoutStore } from '../../store/workoutStore';
import { getLastSets } from '../progress/useLastSets';

/** Returns the latest set of `exerciseId`, from the open workout or else from history. */
export function findPreviousSet(exerciseId: ExerciseId): SetRecord | undefined {
  const { workout } = useWorkoutStore.getState();
  const records = [...getLastSets(exerciseId), ...(workout ? listRecords(workout) : [])];
  return records.filter((record) => record.exerciseId === exerciseId).at(-1);
}

/** Returns an unscored record that carries the previous set's weight forward. */
export function createSetRecord(exerciseId: ExerciseId, count: number): SetRecord {
  return {
    id: createId(),
    exerciseId,
    ...createCountFields(exerciseId, Math.min(count, getAmountLimits(exerciseId).max)),
    weightKg: findPreviousSet(exerciseId)?.weightKg ?? null,
    formScore: null,
    cues: [],
  };
}
