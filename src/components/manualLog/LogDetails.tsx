import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { parseNumber } from '../../domain/input/parseNumber';
import {
  DEFAULT_MINUTES_PER_SET,
  DURATION_MINUTE_LIMITS,
  type ManualLogValues,
} from '../../domain/training/manualLog';
import { formatNumberInput } from '../../i18n/format';
import { formatNumberError } from '../../i18n/formatNumberError';
import { TextField } from '../common/TextField';
import { WrappingRow } from '../common/WrappingRow';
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
    <WrappingRow minItemWidth={128}>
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
    </WrappingRow>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
