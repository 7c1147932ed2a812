import { useState } from 'react';

import { parseNumber } from '../../domain/input/parseNumber';
import { BODY_WEIGHT_KG_LIMITS } from '../../domain/training/limits';
import { convertWeightLimits, type WeightUnit } from '../../domain/training/weight';
import { parseWeightInput } from '../../domain/training/weightInput';
import { formatNumberError } from '../../i18n/formatNumberError';
import { formatWeightInput } from '../../i18n/formatWeightInput';
import { updateProfile, useProfileStore } from '../../store/profileStore';

interface BodyWeightField {
  text: string;
  unit: WeightUnit;
  /** Null while the text is blank or invalid. */
  weightKg: number | null;
  errorMessage: string | undefined;
  changeText(text: string): void;
  changeUnit(unit: WeightUnit): void;
  /** Returns false, and shows the error, when the text is neither blank nor a valid weight. */
  saveProfile(): boolean;
}

export function useBodyWeightField(): BodyWeightField {
  const profile = useProfileStore();
  const unit = profile.units;
  const [input, setInput] = useState(() => formatWeightInput(profile.weightKg, unit));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const limits = convertWeightLimits(BODY_WEIGHT_KG_LIMITS, unit);
  const weightKg = parseWeightInput(input, unit, BODY_WEIGHT_KG_LIMITS);
  const { error } = parseNumber(input.text, limits);
  const errorMessage = error === 'empty' ? undefined : formatNumberError(error, limits);

  /** A stored weight is converted. A typed one stays, because the user is saying which unit it is in. */
  function changeUnit(nextUnit: WeightUnit): void {
    void updateProfile({ units: nextUnit });
    if (input.source?.text === input.text) setInput(formatWeightInput(input.source.weightKg, nextUnit));
  }

  function saveProfile(): boolean {
    setIsSubmitted(true);
    if (errorMessage !== undefined) return false;
    if (weightKg !== profile.weightKg) void updateProfile({ weightKg });
    return true;
  }

  return {
    text: input.text,
    unit,
    weightKg,
    errorMessage: isSubmitted ? errorMessage : undefined,
    changeText: (text) => setInput({ ...input, text }),
    changeUnit,
    saveProfile,
  };
}
