import { useState } from 'react';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { findFieldError, getFieldLimits, type RowField } from '../../domain/training/manualLogRows';
import type { WeightUnit } from '../../domain/training/weight';
import { formatNumberError } from '../../i18n/formatNumberError';
import type { LogActions } from './useLogActions';

export interface SetRowOptions extends Record<RowField, string> {
  exerciseId: ExerciseId;
  exerciseIndex: number;
  rowIndex: number;
  unit: WeightUnit;
  isChecked: boolean;
  isSubmitted: boolean;
  actions: LogActions;
}

/** Props for a `TextField`. */
interface NumberField {
  value: string;
  inputMode: 'numeric' | 'decimal';
  errorMessage: string | undefined;
  onChangeText(text: string): void;
}

interface SetRowFields {
  amountField: NumberField;
  weightField: NumberField;
  toggleCheck(): void;
}

/** Errors are shown once the user has tried to check the row or to finish the log. */
export function useSetRow(options: SetRowOptions): SetRowFields {
  const { exerciseIndex, rowIndex, actions } = options;
  const [hasFailedCheck, setHasFailedCheck] = useState(false);
  const limits = getFieldLimits(options.exerciseId, options.unit);

  function findErrorMessage(field: RowField): string | undefined {
    return formatNumberError(findFieldError(field, options[field], limits[field]), limits[field]);
  }

  function createField(field: RowField): NumberField {
    return {
      value: options[field],
      inputMode: limits[field].isInteger ? 'numeric' : 'decimal',
      errorMessage: options.isSubmitted || hasFailedCheck ? findErrorMessage(field) : undefined,
      onChangeText: (text) => actions.changeText(exerciseIndex, rowIndex, field, text),
    };
  }

  function toggleCheck(): void {
    const isInvalid = findErrorMessage('amount') !== undefined || findErrorMessage('weight') !== undefined;
    if (isInvalid && !options.isChecked) setHasFailedCheck(true);
    else actions.toggleCheck(exerciseIndex, rowIndex);
  }

  return { amountField: createField('amount'), weightField: createField('weight'), toggleCheck };
}
