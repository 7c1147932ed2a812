import i18next from 'i18next';
import { useMemo } from 'react';
import { useFormContext, type UseFormReturn } from 'react-hook-form';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { MAX_SETS_PER_WORKOUT } from '../../domain/training/limits';
import type { ManualLogValues, SetRowValues } from '../../domain/training/manualLog';
import { fillRowField, type RowField } from '../../domain/training/manualLogRows';
import { showToast } from '../../store/toastStore';
import { createPrefilledRows, duplicateRow } from './createLogValues';

export interface LogActions {
  addExercise(exerciseId: ExerciseId): void;
  removeExercise(exerciseIndex: number): void;
  addRow(exerciseIndex: number): void;
  /** Removing an exercise's only row removes the exercise. */
  removeRow(exerciseIndex: number, rowIndex: number): void;
  changeText(exerciseIndex: number, rowIndex: number, field: RowField, text: string): void;
  toggleCheck(exerciseIndex: number, rowIndex: number): void;
}

function spliceItems<Item>(
  items: readonly Item[],
  index: number,
  deleteCount: number,
  ...newItems: Item[]
): Item[] {
  return [...items.slice(0, index), ...newItems, ...items.slice(index + deleteCount)];
}

function createLogActions({
  getValues,
  setValue,
}: Pick<UseFormReturn<ManualLogValues>, 'getValues' | 'setValue'>): LogActions {
  function setExercises(exercises: ManualLogValues['exercises']): void {
    setValue('exercises', exercises, { shouldDirty: true });
  }

  function updateRows(exerciseIndex: number, changeRows: (rows: SetRowValues[]) => SetRowValues[]): void {
    setExercises(
      getValues('exercises').map((exercise, index) =>
        index === exerciseIndex ? { ...exercise, rows: changeRows(exercise.rows) } : exercise,
      ),
    );
  }

  /** Calls `insertRows` if `rowCount` more rows fit, and otherwise shows a message. */
  function requireCapacity(rowCount: number, insertRows: () => void): void {
    const existingRowCount = getValues('exercises').flatMap((exercise) => exercise.rows).length;
    if (existingRowCount + rowCount <= MAX_SETS_PER_WORKOUT) insertRows();
    else showToast({ message: i18next.t('manualLog:tooManySets', { max: MAX_SETS_PER_WORKOUT }) });
  }

  function showUndoToast(message: string, rowCount: number, restoreRows: () => void): void {
    const onPress = (): void => requireCapacity(rowCount, restoreRows);
    showToast({ message, action: { label: i18next.t('common:actions.undo'), onPress } });
  }

  function removeExercise(exerciseIndex: number): void {
    const exercise = getValues('exercises')[exerciseIndex];
    const name = i18next.t(`catalogue:exercises.${exercise.exerciseId}.name`);
    setExercises(spliceItems(getValues('exercises'), exerciseIndex, 1));
    showUndoToast(i18next.t('manualLog:exerciseRemoved', { name }), exercise.rows.length, () =>
      setExercises(spliceItems(getValues('exercises'), exerciseIndex, 0, exercise)),
    );
  }

  return {
    addExercise(exerciseId) {
      const rows = createPrefilledRows(exerciseId, getValues('unit'));
      requireCapacity(rows.length, () => setExercises([...getValues('exercises'), { exerciseId, rows }]));
    },
    removeExercise,
    addRow(exerciseIndex) {
      requireCapacity(1, () =>
        updateRows(exerciseIndex, (rows) => [...rows, duplicateRow(rows[rows.length - 1])]),
      );
    },
    removeRow(exerciseIndex, rowIndex) {
      const originalRows = getValues('exercises')[exerciseIndex].rows;
      if (originalRows.length === 1) return removeExercise(exerciseIndex);
      updateRows(exerciseIndex, (rows) => spliceItems(rows, rowIndex, 1));
      showUndoToast(i18next.t('manualLog:setRemoved'), 1, () =>
        updateRows(exerciseIndex, (rows) => spliceItems(rows, rowIndex, 0, originalRows[rowIndex])),
      );
    },
    changeText(exerciseIndex, rowIndex, field, text) {
      updateRows(exerciseIndex, (rows) => fillRowField(rows, rowIndex, field, text));
    },
    toggleCheck(exerciseIndex, rowIndex) {
      updateRows(exerciseIndex, (rows) =>
        rows.map((row, index) => (index === rowIndex ? { ...row, isChecked: !row.isChecked } : row)),
      );
    },
  };
}

/** The result keeps its identity, so that typing in one row does not render the others. */
export function useLogActions(): LogActions {
  const { getValues, setValue } = useFormContext<ManualLogValues>();
  return useMemo(() => createLogActions({ getValues, setValue }), [getValues, setValue]);
}
