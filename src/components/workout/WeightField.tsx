import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseNumber } from '../../domain/input/parseNumber';
import { WEIGHT_KG_LIMITS } from '../../domain/training/limits';
import { convertWeightLimits } from '../../domain/training/weight';
import { parseWeightInput } from '../../domain/training/weightInput';
import { formatNumberError } from '../../i18n/formatNumberError';
import { formatWeightInput } from '../../i18n/formatWeightInput';
import { useProfileStore } from '../../store/profileStore';
import { NumberRow } from './NumberRow';

interface WeightFieldProps {
  initialWeightKg: number | null;
  /** For invalid text `weightKg` is the initial weight, so that a half-typed number is never kept. */
  onChange(weightKg: number | null, isValid: boolean): void;
}

export function WeightField({ initialWeightKg, onChange }: WeightFieldProps): ReactElement {
  const { t } = useTranslation();
  const unit = useProfileStore((profile) => profile.units);
  const [input, setInput] = useState(() => formatWeightInput(initialWeightKg, unit));

  function findErrorMessage(text: string): string | undefined {
    const limits = convertWeightLimits(WEIGHT_KG_LIMITS, unit);
    const { error } = parseNumber(text, limits);
    return error === 'empty' ? undefined : formatNumberError(error, limits);
  }

  function changeText(text: string): void {
    const newInput = { ...input, text };
    setInput(newInput);
    if (findErrorMessage(text)) onChange(input.source?.weightKg ?? null, false);
    else onChange(parseWeightInput(newInput, unit, WEIGHT_KG_LIMITS), true);
  }

  return (
    <NumberRow
      label={t('common:labels.weight', { unit: t(`common:units.${unit}`) })}
      placeholder={t('workout:manual.noWeight')}
      inputMode="decimal"
      value={input.text}
      errorMessage={findErrorMessage(input.text)}
      onChangeText={changeText}
    />
  );
}
