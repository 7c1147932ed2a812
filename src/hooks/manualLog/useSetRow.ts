import { useController, useFormContext } from 'react-hook-form';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { WEIGHT_KG_LIMITS } from '../../domain/training/limits';
import type { ManualLogValues } from '../../domain/training/manualLog';
import { getAmountLimits } from '../../domain/training/plannedSets';
import { convertWeightLimits, type WeightUnit } from '../../domain/training/weight';
import { useNumberField, type NumberField } from './useNumberField';

export interface SetRowOptions {
  exerciseId: ExerciseId;
  exerciseIndex: number;
  rowIndex: number;
  unit: WeightUnit;
}

interface SetRowFields {
  amountField: NumberField;
  weightField: NumberField;
  isChecked: boolean;
  toggleCheck(): Promise<void>;
}

const LINK_FLAGS = { amount: 'isAmountLinked', 'weight.text': 'isWeightLinked' } as const;

export function useSetRow({ exerciseId, exerciseIndex, rowIndex, unit }: SetRowOptions): SetRowFields {
  const { control, getFieldState, getValues, setValue, trigger } = useFormContext<ManualLogValues>();
  const rowsName = `exercises.${exerciseIndex}.rows` as const;
  const rowName = `${rowsName}.${rowIndex}` as const;
  const amountField = useNumberField(`${rowName}.amount`, { limits: getAmountLimits(exerciseId) });
  const weightField = useNumberField(`${rowName}.weight.text`, {
    limits: convertWeightLimits(WEIGHT_KG_LIMITS, unit),
    isOptional: true,
  });
  const { field: checkField } = useController({ control, name: `${rowName}.isChecked` });

  /** Writes `text` to this row and to the linked, unchecked rows directly below it. */
  function changeText(fieldName: keyof typeof LINK_FLAGS, text: string): void {
    const linkFlag = LINK_FLAGS[fieldName];
    const rows = getValues(rowsName);
    const unlinkedIndex = rows.findIndex(
      (row, index) => index > rowIndex && (row.isChecked || !row[linkFlag]),
    );
    const endIndex = unlinkedIndex === -1 ? rows.length : unlinkedIndex;
    setValue(`${rowName}.${linkFlag}`, false);
    for (let index = rowIndex; index < endIndex; index++) {
      const name = `${rowsName}.${index}.${fieldName}` as const;
      setValue(name, text, { shouldDirty: true, shouldValidate: getFieldState(name).invalid });
    }
  }

  async function toggleCheck(): Promise<void> {
    if (checkField.value) checkField.onChange(false);
    else if (await trigger([`${rowName}.amount`, `${rowName}.weight.text`])) checkField.onChange(true);
  }

  return {
    amountField: { ...amountField, onChangeText: (text) => changeText('amount', text) },
    weightField: { ...weightField, onChangeText: (text) => changeText('weight.text', text) },
    isChecked: checkField.value,
    toggleCheck,
  };
}
