import { useController, type FieldPathByValue, type RefCallBack } from 'react-hook-form';

import { parseNumber, type NumberLimits } from '../../domain/input/parseNumber';
import type { ManualLogValues } from '../../domain/training/manualLog';
import { formatNumberError } from '../../i18n/formatNumberError';

/** Props for a `TextField`. */
export interface NumberField {
  ref: RefCallBack;
  value: string;
  inputMode: 'numeric' | 'decimal';
  errorMessage: string | undefined;
  onChangeText(text: string): void;
}

export function useNumberField(
  name: FieldPathByValue<ManualLogValues, string>,
  { limits, isOptional = false }: { limits: NumberLimits; isOptional?: boolean },
): NumberField {
  function validateText(text: string): string | undefined {
    const { error } = parseNumber(text, limits);
    return error === 'empty' && isOptional ? undefined : formatNumberError(error, limits);
  }
  const { field, fieldState } = useController<ManualLogValues, typeof name>({
    name,
    rules: { validate: validateText },
  });
  return {
    ref: field.ref,
    value: field.value,
    inputMode: limits.isInteger ? 'numeric' : 'decimal',
    errorMessage: fieldState.error?.message,
    onChangeText: field.onChange,
  };
}
