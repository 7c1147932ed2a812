import i18next from 'i18next';

import { getExercise, type ExerciseId } from '../domain/exercises/catalogue';
import type { PlannedSet } from '../domain/training/plan';
import { createPlannedSet, getTarget } from '../domain/training/plannedSets';
import { getSetPosition, isFreeWorkout, listRecords, type Workout } from '../domain/workout/workout';
import { formatPlacement, formatSpokenAmount } from './formatCameraSet';
import { formatSessionTitle } from './formatSessionTitle';
import { formatTarget } from './formatTarget';

export function formatWorkoutTitle(workout: Workout): string {
  return formatSessionTitle({ ...workout, sets: listRecords(workout) });
}

export function formatSetPosition(workout: Workout): string {
  return i18next.t(
    isFreeWorkout(workout) ? 'workout:setNumber' : 'workout:setPosition',
    getSetPosition(workout),
  );
}

export function formatCountLabel(exerciseId: ExerciseId): string {
  return i18next.t(getExercise(exerciseId).mode === 'hold' ? 'common:labels.seconds' : 'common:labels.reps');
}

/** `count` is reps, or seconds for a hold. */
export function formatSetCount(exerciseId: ExerciseId, count: number): string {
  return formatTarget(createPlannedSet(exerciseId, count, 0));
}

export function formatSpokenSet(set: PlannedSet): string {
  const exercise = i18next.t(`catalogue:exercises.${set.exerciseId}.name`);
  if (getTarget(set) === 0) return i18next.t('workout:spokenSet', { exercise });
  const target = formatSpokenAmount(set.exerciseId, getTarget(set));
  return i18next.t('workout:spokenSetWithTarget', { exercise, target });
}

/** Returns the exercise, its target and where to put the phone. */
export function formatSetInstructions(set: PlannedSet): string {
  return `${formatSpokenSet(set)} ${formatPlacement(set.exerciseId)}`;
}
