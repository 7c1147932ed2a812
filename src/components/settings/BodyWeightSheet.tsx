import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseNumber } from '../../domain/input/parseNumber';
import { BODY_WEIGHT_KG_LIMITS } from '../../domain/training/limits';
import { convertFromKg, convertToKg, convertWeightLimits } from '../../domain/training/weight';
import { formatNumberInput } from '../../i18n/format';
import { formatNumberError } from '../../i18n/formatNumberError';
import { updateProfile, useProfileStore } from '../../store/profileStore';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { TextField } from '../common/TextField';

export function BodyWeightSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { weightKg, units } = useProfileStore();
  const savedText = weightKg === null ? '' : formatNumberInput(convertFromKg(weightKg, units));
  const [text, setText] = useState(savedText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const limits = convertWeightLimits(BODY_WEIGHT_KG_LIMITS, units);
  const { value, error } = parseNumber(text, limits);

  function saveWeight(): void {
    // `savedText` is rounded, so parsing it would change a weight that was entered in the other unit.
    if (text === savedText) return onClose();
    setIsSubmitted(true);
    if (value === undefined) return;
    void updateProfile({ weightKg: convertToKg(value, units) });
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen
      title={t('settings:profile.bodyWeight')}
      message={t('settings:profile.bodyWeightPurpose')}
      confirmLabel={t('common:actions.save')}
      onConfirm={saveWeight}
      onClose={onClose}
    >
      <TextField
        label={t('common:labels.weight', { unit: t(`common:units.${units}`) })}
        inputMode="decimal"
        selectTextOnFocus
        value={text}
        errorMessage={isSubmitted ? formatNumberError(error, limits) : undefined}
        onChangeText={setText}
        onSubmitEditing={saveWeight}
      />
    </ConfirmSheet>
  );
}
