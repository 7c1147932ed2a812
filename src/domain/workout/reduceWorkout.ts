import type { ExerciseId } from '../exercises/catalogue';
import type { RepRecord } from '../tracking/types';
import { MAX_SETS_PER_WORKOUT } from '../training/limits';
import type { SetRecord } from '../training/session';
import {
  getCurrentSet,
  getRecordCount,
  getRepeatableSetIndex,
  isFreeWorkout,
  type Workout,
  type WorkoutSet,
} from './workout';

/** A longer time between two actions is not workout time. */
const MAX_GAP_MS = 10 * 60_000;
const FREE_WORKOUT_REST_SECONDS = 60;

export type WorkoutAction =
  | { type: 'finish-camera-set'; record: SetRecord; reps: RepRecord[]; durationMs: number }
  | { type: 'log-manual-set'; record: SetRecord }
  | { type: 'edit-record'; recordId: string; changes: Partial<SetRecord> }
  | { type: 'select-exercise' | 'start-camera-set'; exerciseId: ExerciseId }
  | { type: 'select-input'; isManual: boolean }
  | { type: 'adjust-rest'; seconds: number }
  | {
      type:
        | 'accept-set'
        | 'redo-set'
        | 'discard-set'
        | 'skip-set'
        | 'add-set'
        | 'end-rest'
        | 'pause'
        | 'resume'
        | 'finish';
    };

function replaceSets(workout: Workout, index: number, deleteCount: number, newSets: WorkoutSet[]): Workout {
  const sets = [...workout.sets.slice(0, index), ...newSets, ...workout.sets.slice(index + deleteCount)];
  return sets.length > MAX_SETS_PER_WORKOUT ? workout : { ...workout, sets };
}

function setCurrentRecord(workout: Workout, record: WorkoutSet['record']): Workout {
  return replaceSets(workout, workout.setIndex, 1, [{ ...workout.sets[workout.setIndex], record }]);
}

function repeatSet(workout: Workout, index: number): Workout {
  return replaceSets(workout, index + 1, 0, [{ ...workout.sets[index], isPlanned: false, record: null }]);
}

/** A free workout offers another set of the same exercise until the user finishes it. */
function advanceToNextSet(previous: Workout, nowMs: number): Workout {
  const needsSet = isFreeWorkout(previous) && previous.setIndex === previous.sets.length - 1;
  const workout = needsSet ? repeatSet(previous, previous.setIndex) : previous;
  const setIndex = workout.setIndex + 1;
  const durationMs = workout.sets[workout.setIndex].restSec * 1000;
  if (setIndex === workout.sets.length) return { ...workout, phase: { name: 'complete' } };
  if (durationMs === 0) return { ...workout, setIndex, phase: { name: 'set' } };
  return { ...workout, setIndex, phase: { name: 'rest', endsAtMs: nowMs + durationMs, durationMs } };
}

/** Skips a pending set, or discards the one in review. A rest in progress goes on. */
function skipSet(workout: Workout): Workout {
  if (isFreeWorkout(workout))
    return { ...replaceSets(workout, workout.setIndex, 1, []), phase: { name: 'set' } };
  const skipped = setCurrentRecord(workout, null);
  const setIndex = workout.setIndex + 1;
  if (setIndex === workout.sets.length) return { ...skipped, phase: { name: 'complete' } };
  return { ...skipped, setIndex, phase: workout.phase.name === 'rest' ? workout.phase : { name: 'set' } };
}

/** Makes `exerciseId` the next set, in place of a pending set that the plan does not ask for. */
function selectExercise(workout: Workout, exerciseId: ExerciseId): Workout {
  const newSet = { exerciseId, restSec: FREE_WORKOUT_REST_SECONDS, isPlanned: false, record: null };
  const deleteCount = getCurrentSet(workout)?.isPlanned === false ? 1 : 0;
  return replaceSets(workout, workout.setIndex, deleteCount, [newSet]);
}

function resumeWorkout(workout: Workout, nowMs: number): Workout {
  const { phase } = workout;
  const pauseDurationMs = nowMs - (workout.pausedAtMs ?? nowMs);
  return {
    ...workout,
    pausedAtMs: null,
    phase: phase.name === 'rest' ? { ...phase, endsAtMs: phase.endsAtMs + pauseDurationMs } : phase,
  };
}

function applyAction(workout: Workout, action: WorkoutAction, nowMs: number): Workout {
  const { phase } = workout;
  const currentSet = getCurrentSet(workout);
  const isPerformingSet = phase.name === 'set' && currentSet !== undefined;
  switch (action.type) {
    case 'finish-camera-set':
      if (!isPerformingSet) return workout;
      return {
        ...setCurrentRecord(workout, { ...action.record, isManual: false }),
        phase: { name: 'review', reps: action.reps },
      };
    case 'log-manual-set':
      if (!isPerformingSet) return workout;
      return advanceToNextSet(setCurrentRecord(workout, { ...action.record, isManual: true }), nowMs);
    case 'edit-record':
      return {
        ...workout,
        sets: workout.sets.map((set) =>
          set.record?.id === action.recordId ? { ...set, record: { ...set.record, ...action.changes } } : set,
        ),
      };
    case 'accept-set':
      if (!currentSet?.record) return workout;
      return getRecordCount(currentSet.record) > 0 ? advanceToNextSet(workout, nowMs) : skipSet(workout);
    case 'redo-set':
      return phase.name === 'review'
        ? { ...setCurrentRecord(workout, null), phase: { name: 'set' } }
        : workout;
    case 'discard-set':
      return phase.name === 'review' ? skipSet(workout) : workout;
    case 'skip-set':
      return currentSet && phase.name !== 'review' ? skipSet(workout) : workout;
    case 'add-set':
      return currentSet ? repeatSet(workout, getRepeatableSetIndex(workout)) : workout;
    case 'select-exercise':
      return phase.name === 'review' ? workout : selectExercise(workout, action.exerciseId);
    case 'start-camera-set': {
      const setIndex = workout.setIndex + (phase.name === 'review' ? 1 : 0);
      const withSet = selectExercise({ ...workout, setIndex }, action.exerciseId);
      return { ...withSet, phase: { name: 'set' }, isManual: false, pausedAtMs: null };
    }
    case 'select-input':
      return { ...workout, isManual: action.isManual };
    case 'adjust-rest': {
      if (phase.name !== 'rest') return workout;
      const changeMs = action.seconds * 1000;
      const durationMs = phase.durationMs + changeMs;
      const endsAtMs = phase.endsAtMs + changeMs;
      return { ...workout, phase: endsAtMs > nowMs ? { ...phase, endsAtMs, durationMs } : { name: 'set' } };
    }
    case 'end-rest':
      return phase.name === 'rest' ? { ...workout, phase: { name: 'set' } } : workout;
    case 'pause':
      return { ...workout, pausedAtMs: workout.pausedAtMs ?? nowMs };
    case 'resume':
      return resumeWorkout(workout, nowMs);
    case 'finish':
      return { ...workout, phase: { name: 'complete' } };
  }
}

/** Returns the workout after `action`. An action that the phase does not allow changes only the time. */
export function reduceWorkout(workout: Workout, action: WorkoutAction, nowMs: number): Workout {
  if (workout.phase.name === 'complete') return workout;
  const gapMs = workout.pausedAtMs === null ? Math.max(0, nowMs - workout.lastActionAtMs) : 0;
  const observedMs = action.type === 'finish-camera-set' ? action.durationMs : 0;
  return {
    ...applyAction(workout, action, nowMs),
    lastActionAtMs: nowMs,
    durationMs: workout.durationMs + (gapMs <= MAX_GAP_MS ? gapMs : observedMs),
  };
}
