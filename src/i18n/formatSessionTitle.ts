import i18next from 'i18next';

import type { ExerciseId } from '../domain/exercises/catalogue';
import type { WorkoutPlan } from '../domain/training/plan';
import { listExerciseIds } from '../domain/training/plannedSets';
import { findProgram } from '../domain/training/programs/catalogue';

interface TitledWorkout extends Pick<WorkoutPlan, 'program' | 'routineName'> {
  sets?: readonly { exerciseId: ExerciseId }[];
}

/** Names a session or a plan after its program day, its routine or its exercises. */
export function formatSessionTitle({ program, routineName, sets = [] }: TitledWorkout): string {
  const programId = findProgram(program?.programId)?.id;
  if (program && programId)
    return i18next.t('programs:sessionTitles.programDay', {
      program: i18next.t(`programs:catalogue.${programId}.title`),
      day: program.dayIndex + 1,
    });
  if (routineName !== undefined) return routineName;

  const names = listExerciseIds(sets).map((exerciseId) =>
    i18next.t(`catalogue:exercises.${exerciseId}.name`),
  );
  const [first, second] = names;
  if (names.length === 0) return i18next.t('programs:sessionTitles.freeWorkout');
  if (names.length === 1) return first;
  if (names.length === 2) return i18next.t('programs:sessionTitles.twoExercises', { first, second });
  return i18next.t('programs:sessionTitles.manyExercises', { first, otherCount: names.length - 1 });
}
