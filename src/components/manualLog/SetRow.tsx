import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getExercise } from '../../domain/exercises/catalogue';
import type { SetRecord } from '../../domain/training/session';
import { convertFromKg } from '../../domain/training/weight';
import { useSetRow, type SetRowOptions } from '../../hooks/manualLog/useSetRow';
import { formatNumber, formatNumberInput } from '../../i18n/format';
import { applyOpacity } from '../../theme/themes';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { NumberCell, NumberCellErrors } from '../common/NumberCell';
import { PressableScale } from '../common/PressableScale';
import { setColumns } from './setColumns';
import { SwipeToDelete } from './SwipeToDelete';

const NO_VALUE = '–';

interface SetRowProps extends SetRowOptions {
  previousSet: SetRecord | undefined;
}

export const SetRow = memo(function SetRow({ previousSet, ...options }: SetRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { amountField, weightField, toggleCheck } = useSetRow(options);
  const { exerciseIndex, rowIndex, isChecked, actions } = options;
  const deleteRow = (): void => actions.removeRow(exerciseIndex, rowIndex);
  const isHold = getExercise(options.exerciseId).mode === 'hold';
  const number = rowIndex + 1;

  function formatPreviousSet({ reps, seconds, weightKg }: SetRecord): string {
    if (isHold) return t('common:amounts.seconds', { value: seconds });
    if (!weightKg) return t('common:amounts.reps', { count: reps });
    return t('manualLog:row.previous', {
      reps,
      weight: formatNumberInput(convertFromKg(weightKg, options.unit)),
    });
  }

  return (
    <SwipeToDelete onDelete={deleteRow}>
      <View testID="set-row" style={[setColumns.row, styles.row, isChecked && styles.checkedRow]}>
        <AppText weight="semibold" isNumeric maxFontSizeMultiplier={1.3} style={setColumns.number}>
          {formatNumber(number)}
        </AppText>
        <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1.3} style={setColumns.value}>
          {previousSet ? formatPreviousSet(previousSet) : NO_VALUE}
        </AppText>
        <NumberCell
          {...amountField}
          label={t(isHold ? 'manualLog:row.seconds' : 'manualLog:row.reps', { number })}
          isLabelHidden
          placeholder={NO_VALUE}
        />
        {!isHold && (
          <NumberCell
            {...weightField}
            label={t('manualLog:row.weight', { number })}
            isLabelHidden
            placeholder={NO_VALUE}
          />
        )}
        <PressableScale
          role="checkbox"
          aria-checked={isChecked}
          accessibilityLabel={t('manualLog:row.done', { number })}
          accessibilityActions={[{ name: 'delete', label: t('common:actions.delete') }]}
          onAccessibilityAction={deleteRow}
          onPress={toggleCheck}
          style={[setColumns.check, styles.checkTarget]}
        >
          <View style={[styles.checkBox, isChecked && styles.checkedBox]}>
            <Check size={18} strokeWidth={3} color={isChecked ? colors.textOnAccent : colors.textSecondary} />
          </View>
        </PressableScale>
      </View>
      <NumberCellErrors
        messages={[amountField.errorMessage, weightField.errorMessage]}
        style={styles.error}
      />
    </SwipeToDelete>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: { paddingVertical: spacing.xs },
  checkedRow: { backgroundColor: applyOpacity(colors.success, 0.1) },
  checkTarget: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  checkBox: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceElevated,
  },
  checkedBox: { borderColor: colors.success, backgroundColor: colors.success },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
}));
