import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EXERCISES, type Exercise } from '../../domain/exercises/catalogue';
import { searchItems } from '../../domain/exercises/search';
import type { EquipmentId, ExerciseCategory } from '../../domain/exercises/types';

export interface ExerciseFilter {
  query: string;
  category: ExerciseCategory | null;
  equipment: EquipmentId | null;
}

export const EMPTY_FILTER: ExerciseFilter = { query: '', category: null, equipment: null };

interface FilteredExercises {
  filter: ExerciseFilter;
  exercises: Exercise[];
  updateFilter(changes: Partial<ExerciseFilter>): void;
}

export function useExerciseFilter(): FilteredExercises {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const exercises = useMemo(() => {
    const candidates = EXERCISES.filter(
      (exercise) =>
        (filter.category === null || exercise.category === filter.category) &&
        (filter.equipment === null || exercise.equipment === filter.equipment),
    );
    return searchItems(candidates, filter.query, (exercise) => [
      // The ids add English and anatomical names, such as "quadriceps", in every language.
      [t(`catalogue:exercises.${exercise.id}.name`), exercise.id],
      exercise.primaryMuscles.flatMap((muscleId) => [t(`catalogue:muscles.${muscleId}`), muscleId]),
      [t(`catalogue:categories.${exercise.category}`), t(`catalogue:equipment.${exercise.equipment}`)],
      exercise.secondaryMuscles.flatMap((muscleId) => [t(`catalogue:muscles.${muscleId}`), muscleId]),
    ]);
  }, [filter, t]);
  return {
    filter,
    exercises,
    updateFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
  };
}
