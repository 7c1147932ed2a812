import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WEIGHT_KG_LIMITS } from '../../domain/training/limits';
import {
  DEFAULT_MINUTES_PER_SET,
  DURATION_MINUTE_LIMITS,
  type ManualLogValues,
} from '../../domain/training/manualLog';
import type { WeightUnit } from '../../domain/training/weight';
import { useNumberField } from '../../hooks/manualLog/useNumberField';
import { formatNumberInput } from '../../i18n/format';
import { convertWeightInput } from '../../i18n/formatWeightInput';
import { updateProfile } from '../../store/profileStore';
import { hideToast } from '../../store/toastStore';
import { spacing } from '../../theme/tokens';
import { TextField } from '../common/TextField';
import { UnitSelector } from '../common/UnitSelector';
import { DateField } from './DateField';

export function LogDetails(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ManualLogValues>();
  const { field: dateField } = useController({ control, name: 'localDate' });
  const durationField = useNumberField('durationMinutes', {
    limits: DURATION_MINUTE_LIMITS,
    isOptional: true,
  });
  const rowCount = useWatch({ control, name: 'exercises' }).flatMap((exercise) => exercise.rows).length;
  return (
    <View style={styles.row}>
      <DateField localDate={dateField.value} onChange={dateField.onChange} />
      <TextField
        {...durationField}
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
    getValues('exercises').forEach(({ rows }, exerciseIndex) =>
      rows.forEach(({ weight }, rowIndex) => {
        const name = `exercises.${exerciseIndex}.rows.${rowIndex}.weight` as const;
        setValue(name, convertWeightInput(weight, { from: unit, to: nextUnit }, WEIGHT_KG_LIMITS));
      }),
    );
    setValue('unit', nextUnit);
    void updateProfile({ units: nextUnit });
  }

  return <UnitSelector unit={unit} onChange={changeUnit} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.md }, field: { flex: 1 } });
