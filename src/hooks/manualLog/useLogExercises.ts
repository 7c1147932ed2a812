import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { MAX_SETS_PER_WORKOUT } from '../../domain/training/limits';
import type { ManualLogValues } from '../../domain/training/manualLog';
import { showToast } from '../../store/toastStore';
import { createPrefilledRows, duplicateRow } from './createLogValues';

interface LogExercises {
  exercises: { id: string; exerciseId: ExerciseId }[];
  addExercise(exerciseId: ExerciseId): void;
  removeExercise(exerciseIndex: number): void;
}

interface LogRows {
  rows: { id: string }[];
  addRow(): void;
  removeRow(rowIndex: number): void;
}

/** Returns a function that tells whether `rowCount` more rows fit, and shows a message when they do not. */
function useCapacityCheck(): (rowCount: number) => boolean {
  const { t } = useTranslation();
  const { getValues } = useFormContext<ManualLogValues>();
  return (rowCount) => {
    const existingRowCount = getValues('exercises').flatMap((exercise) => exercise.rows).length;
    const hasCapacity = existingRowCount + rowCount <= MAX_SETS_PER_WORKOUT;
    if (!hasCapacity) showToast({ message: t('manualLog:tooManySets', { max: MAX_SETS_PER_WORKOUT }) });
    return hasCapacity;
  };
}

export function useLogExercises(): LogExercises {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<ManualLogValues>();
  const { fields, append, insert, remove } = useFieldArray({ control, name: 'exercises' });
  const checkCapacity = useCapacityCheck();

  function addExercise(exerciseId: ExerciseId): void {
    const rows = createPrefilledRows(exerciseId, getValues('unit'));
    if (checkCapacity(rows.length)) append({ exerciseId, rows }, { shouldFocus: false });
  }

  function removeExercise(exerciseIndex: number): void {
    const exercise = getValues(`exercises.${exerciseIndex}`);
    function restoreExercise(): void {
      if (checkCapacity(exercise.rows.length)) insert(exerciseIndex, exercise, { shouldFocus: false });
    }
    remove(exerciseIndex);
    showToast({
      message: t('manualLog:exerciseRemoved', { name: t(`catalogue:exercises.${exercise.exerciseId}.name`) }),
      action: { label: t('common:actions.undo'), onPress: restoreExercise },
    });
  }

  return { exercises: fields, addExercise, removeExercise };
}

export function useLogRows(exerciseIndex: number): LogRows {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<ManualLogValues>();
  const name = `exercises.${exerciseIndex}.rows` as const;
  const { fields, append, insert, remove } = useFieldArray({ control, name });
  const checkCapacity = useCapacityCheck();

  function addRow(): void {
    const lastRow = getValues(`${name}.${fields.length - 1}`);
    if (checkCapacity(1)) append(duplicateRow(lastRow), { shouldFocus: false });
  }

  function removeRow(rowIndex: number): void {
    const row = getValues(`${name}.${rowIndex}`);
    function restoreRow(): void {
      if (checkCapacity(1)) insert(rowIndex, row, { shouldFocus: false });
    }
    remove(rowIndex);
    showToast({
      message: t('manualLog:setRemoved'),
      action: { label: t('common:actions.undo'), onPress: restoreRow },
    });
  }

  return { rows: fields, addRow, removeRow };
}
