import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseNumber } from '../../domain/input/parseNumber';
import { WEIGHT_KG_LIMITS } from '../../domain/training/limits';
import {
  DEFAULT_MINUTES_PER_SET,
  DURATION_MINUTE_LIMITS,
  type ManualLogValues,
} from '../../domain/training/manualLog';
import type { WeightUnit } from '../../domain/training/weight';
import { formatNumberInput } from '../../i18n/format';
import { formatNumberError } from '../../i18n/formatNumberError';
import { convertWeightInput } from '../../i18n/formatWeightInput';
import { updateProfile } from '../../store/profileStore';
import { hideToast } from '../../store/toastStore';
import { spacing } from '../../theme/tokens';
import { TextField } from '../common/TextField';
import { UnitSelector } from '../common/UnitSelector';
import { DateField } from './DateField';

function validateDuration(text: string): string | undefined {
  const { error } = parseNumber(text, DURATION_MINUTE_LIMITS);
  return error === 'empty' ? undefined : formatNumberError(error, DURATION_MINUTE_LIMITS);
}

export function LogDetails(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ManualLogValues>();
  const { field: dateField } = useController({ control, name: 'localDate' });
  const duration = useController({ control, name: 'durationMinutes', rules: { validate: validateDuration } });
  const durationField = {
    ref: duration.field.ref,
    value: duration.field.value,
    errorMessage: duration.fieldState.error?.message,
    onChangeText: duration.field.onChange,
  };
  const rowCount = useWatch({ control, name: 'exercises' }).flatMap((exercise) => exercise.rows).length;
  return (
    <View style={styles.row}>
      <DateField localDate={dateField.value} onChange={dateField.onChange} />
      <TextField
        {...durationField}
        inputMode="decimal"
        label={t('manualLog:duration')}
        placeholder={
          rowCount > 0 ? formatNumberInput(rowCount * DEFAULT_MINUTES_PER_SET) : t('manualLog:optional')
        }
        selectTextOnFocus
        returnKeyType="done"
        containerStyle={styles.field}
      />
    </View>
  );
}

/** Converts every weight in the log, and makes the unit the user's preference. */
export function LogUnitSelector(): ReactElement {
  const { control, getValues, setValue } = useFormContext<ManualLogValues>();
  const unit = useWatch({ control, name: 'unit' });

  function changeUnit(nextUnit: WeightUnit): void {
    // An undo would restore a row whose text is in the previous unit.
    hideToast();
    const units = { from: unit, to: nextUnit };
    const exercises = getValues('exercises').map(({ exerciseId, rows }) => ({
      exerciseId,
      rows: rows.map((row) => ({ ...row, weight: convertWeightInput(row.weight, units, WEIGHT_KG_LIMITS) })),
    }));
    setValue('exercises', exercises);
    setValue('unit', nextUnit);
    void updateProfile({ units: nextUnit });
  }

  return <UnitSelector unit={unit} onChange={changeUnit} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.md }, field: { flex: 1 } });
