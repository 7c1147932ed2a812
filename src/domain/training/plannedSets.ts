import { getExercise, type ExerciseId } from '../exercises/catalogue';
import type { NumberLimits } from '../input/parseNumber';
import { calculateSum } from '../math';
import { REP_LIMITS, SECOND_LIMITS } from './limits';
import type { PlannedSet } from './plan';

const SECONDS_PER_REP = 3;
const SECONDS_PER_CARDIO_REP = 1.5;
/** Getting into frame, the countdown and the set summary. */
const TRANSITION_SECONDS = 15;

export interface SetGroup {
  plannedSet: PlannedSet;
  setCount: number;
}

/** Returns the limits of one set: seconds for a hold and reps for any other exercise. */
export function getAmountLimits(exerciseId: ExerciseId): NumberLimits {
  return getExercise(exerciseId).mode === 'hold' ? SECOND_LIMITS : REP_LIMITS;
}

/** `target` is seconds for a hold and reps for any other exercise. */
export function createPlannedSet(exerciseId: ExerciseId, target: number, restSec: number): PlannedSet {
  return getExercise(exerciseId).mode === 'hold'
    ? { exerciseId, targetSeconds: target, restSec }
    : { exerciseId, targetReps: target, restSec };
}

export function getTarget({ targetReps, targetSeconds }: PlannedSet): number {
  return targetSeconds ?? targetReps ?? 0;
}

/** Returns the distinct exercises of `sets` in order of first appearance. */
export function listExerciseIds(sets: readonly { exerciseId: ExerciseId }[]): ExerciseId[] {
  return [...new Set(sets.map((set) => set.exerciseId))];
}

function hasSameTarget(first: PlannedSet, second: PlannedSet): boolean {
  return first.exerciseId === second.exerciseId && getTarget(first) === getTarget(second);
}

function isSameSet(first: PlannedSet, second: PlannedSet): boolean {
  return hasSameTarget(first, second) && first.restSec === second.restSec;
}

/** Counts the sets of each exercise and target, wherever they occur in `items`. */
export function groupSetsByTarget(items: readonly PlannedSet[]): SetGroup[] {
  const groups: SetGroup[] = [];
  for (const plannedSet of items) {
    const group = groups.find((candidate) => hasSameTarget(candidate.plannedSet, plannedSet));
    if (group) group.setCount += 1;
    else groups.push({ plannedSet, setCount: 1 });
  }
  return groups;
}

/** Run-length encodes `items`, so that repeating each group's set restores them. */
export function groupConsecutiveSets(items: readonly PlannedSet[]): SetGroup[] {
  const groups: SetGroup[] = [];
  for (const plannedSet of items) {
    const lastGroup = groups.at(-1);
    if (lastGroup && isSameSet(lastGroup.plannedSet, plannedSet)) lastGroup.setCount += 1;
    else groups.push({ plannedSet, setCount: 1 });
  }
  return groups;
}

function estimateWorkSeconds({ exerciseId, targetReps = 0, targetSeconds }: PlannedSet): number {
  const isCardio = getExercise(exerciseId).category === 'cardio';
  return targetSeconds ?? targetReps * (isCardio ? SECONDS_PER_CARDIO_REP : SECONDS_PER_REP);
}

export function estimateDurationMinutes(items: readonly PlannedSet[]): number {
  const setSeconds = calculateSum(items.map((item) => TRANSITION_SECONDS + estimateWorkSeconds(item)));
  const restSeconds = calculateSum(items.slice(0, -1).map((item) => item.restSec));
  return Math.ceil((setSeconds + restSeconds) / 60);
}
