import { useState } from 'react';
import { useController, useForm, type RefCallBack } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { MAX_NAME_LENGTH, MAX_SETS_PER_WORKOUT } from '../../domain/training/limits';
import type { Routine } from '../../domain/training/plan';
import { getTarget, groupConsecutiveSets, type SetGroup } from '../../domain/training/plannedSets';
import {
  createDefaultSetGroup,
  normalizeRoutineName,
  parseRoutineRow,
  validateRoutineName,
  validateRoutineRows,
  type RoutineRowValues,
  type RoutineValues,
} from '../../domain/training/routineForm';
import { formatNumberInput } from '../../i18n/format';
import { createId } from '../../store/createId';
import { saveRoutine } from '../../store/routineStore';
import { showToast } from '../../store/toastStore';

/** The sortable list re-renders its items a commit late, so rows are addressed by id and not by index. */
export interface RoutineRowActions {
  updateRow(rowId: string, changes: Partial<RoutineRowValues>): void;
  moveRow(rowId: string, toIndex: number): void;
  removeRow(row: RoutineRowValues): void;
}

interface RoutineForm {
  nameField: { ref: RefCallBack; value: string; errorMessage?: string; onChangeText(text: string): void };
  rows: RoutineRowValues[];
  rowsErrorMessage: string | undefined;
  rowActions: RoutineRowActions;
  hasChanges: boolean;
  isSubmitted: boolean;
  isSaved: boolean;
  addExercise(exerciseId: ExerciseId): void;
  submitRoutine(): void;
}

function createRow({ plannedSet, setCount }: SetGroup): RoutineRowValues {
  return {
    id: createId(),
    exerciseId: plannedSet.exerciseId,
    setCount: formatNumberInput(setCount),
    target: formatNumberInput(getTarget(plannedSet)),
    restSec: formatNumberInput(plannedSet.restSec),
  };
}

/** Edits `original`, or creates a routine without it. */
export function useRoutineForm(original: Routine | undefined): RoutineForm {
  const { t } = useTranslation();
  const [routine] = useState(
    () => original ?? { id: createId(), name: '', items: [], createdAt: new Date().toISOString() },
  );
  const [defaultValues] = useState(() => ({
    name: routine.name,
    rows: groupConsecutiveSets(routine.items).map(createRow),
  }));
  const { control, formState, getValues, handleSubmit } = useForm<RoutineValues>({ defaultValues });

  function validateName(text: string): string | undefined {
    const error = validateRoutineName(text);
    return error && t(`routines:errors.${error}`, { max: MAX_NAME_LENGTH });
  }

  function validateRows(rows: RoutineRowValues[]): string | undefined {
    const error = validateRoutineRows(rows);
    return error && t(`routines:errors.${error}`, { max: MAX_SETS_PER_WORKOUT });
  }

  const { field: nameField } = useController({ control, name: 'name', rules: { validate: validateName } });
  const { field: rowsField } = useController({ control, name: 'rows', rules: { validate: validateRows } });

  function insertRow(row: RoutineRowValues, index: number): void {
    const otherRows = getValues('rows').filter(({ id }) => id !== row.id);
    rowsField.onChange([...otherRows.slice(0, index), row, ...otherRows.slice(index)]);
  }

  const rowActions: RoutineRowActions = {
    updateRow(rowId, changes) {
      rowsField.onChange(getValues('rows').map((row) => (row.id === rowId ? { ...row, ...changes } : row)));
    },
    moveRow(rowId, toIndex) {
      const row = getValues('rows').find(({ id }) => id === rowId);
      if (row) insertRow(row, toIndex);
    },
    removeRow(row) {
      const index = getValues('rows').findIndex(({ id }) => id === row.id);
      rowsField.onChange(getValues('rows').filter(({ id }) => id !== row.id));
      showToast({
        message: t('routines:builder.removed', { name: t(`catalogue:exercises.${row.exerciseId}.name`) }),
        action: { label: t('common:actions.undo'), onPress: () => insertRow(row, index) },
      });
    },
  };

  function saveValues(values: RoutineValues): void {
    void saveRoutine({
      ...routine,
      name: normalizeRoutineName(values.name),
      items: values.rows.flatMap(parseRoutineRow),
    });
    showToast({ message: t('routines:saved') });
  }

  return {
    nameField: {
      ref: nameField.ref,
      value: nameField.value,
      errorMessage: formState.errors.name?.message,
      onChangeText: nameField.onChange,
    },
    rows: rowsField.value,
    rowsErrorMessage: formState.errors.rows?.message,
    rowActions,
    hasChanges: formState.isDirty,
    isSubmitted: formState.isSubmitted,
    isSaved: formState.isSubmitSuccessful,
    addExercise: (exerciseId) =>
      insertRow(createRow(createDefaultSetGroup(exerciseId)), getValues('rows').length),
    submitRoutine: () => void handleSubmit(saveValues)(),
  };
}
