import { MS_PER_HOUR } from '../dates';
import type { WorkoutPlan } from '../training/plan';
import { isFreeWorkout, listRecords, type Workout } from './workout';

const ABANDONED_TIMEOUT_MS = 12 * MS_PER_HOUR;

/** An abandoned workout is saved automatically, so that its sets reach history and the streak. */
export function isWorkoutAbandoned(workout: Workout, nowMs: number): boolean {
  return nowMs - workout.lastActionAtMs > ABANDONED_TIMEOUT_MS;
}

/** Decides what starting `plan` does to the workout that is already open. */
export function resolvePlanStart(
  workout: Workout | null,
  plan: WorkoutPlan,
): 'start' | 'resume' | 'conflict' {
  if (!workout || listRecords(workout).length === 0) return 'start';
  const isSamePlan =
    isFreeWorkout(workout) === (plan.items.length === 0) &&
    workout.routineName === plan.routineName &&
    workout.program?.programId === plan.program?.programId &&
    workout.program?.dayIndex === plan.program?.dayIndex;
  return isSamePlan ? 'resume' : 'conflict';
}
