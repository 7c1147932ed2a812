import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { getExercise } from '../../domain/exercises/catalogue';
import { parseNumber } from '../../domain/input/parseNumber';
import {
  getRowLimits,
  ROUTINE_ROW_FIELDS,
  type RoutineRowField,
  type RoutineRowValues,
} from '../../domain/training/routineForm';
import type { RoutineRowActions } from '../../hooks/routines/useRoutineForm';
import { formatNumberError } from '../../i18n/formatNumberError';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { MenuSheet } from '../common/MenuSheet';
import { NumberCell, NumberCellErrors } from '../common/NumberCell';
import { WrappingRow } from '../common/WrappingRow';
import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';

interface RoutineRowProps {
  row: RoutineRowValues;
  index: number;
  isLast: boolean;
  /** A blank field is an error only after the form has been submitted. */
  isSubmitted: boolean;
  actions: RoutineRowActions;
}

export function RoutineRow({ row, index, isLast, isSubmitted, actions }: RoutineRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // A controlled input would revert each keystroke until the sortable list passes the new `row`.
  const [initialRow] = useState(row);
  const name = t(`catalogue:exercises.${row.exerciseId}.name`);
  const labels = {
    setCount: t('routines:builder.sets'),
    target: t(getExercise(row.exerciseId).mode === 'hold' ? 'common:labels.seconds' : 'common:labels.reps'),
    restSec: t('routines:builder.rest'),
  };

  function getErrorMessage(field: RoutineRowField): string | undefined {
    const limits = getRowLimits(row.exerciseId)[field];
    const { error } = parseNumber(row[field], limits);
    return error === 'empty' && !isSubmitted ? undefined : formatNumberError(error, limits);
  }

  return (
    <Card testID={`routine-${row.exerciseId}`} style={styles.card}>
      <View style={styles.header}>
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <GripVertical size={20} color={colors.textSecondary} />
          </View>
        </Sortable.Handle>
        <ExerciseThumbnail exerciseId={row.exerciseId} size={MIN_TOUCH_SIZE} />
        <AppText role="heading" weight="semibold" style={styles.name}>
          {name}
        </AppText>
        <IconButton
          icon={Ellipsis}
          color="textSecondary"
          isPlain
          accessibilityLabel={t('routines:options', { name })}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      <WrappingRow minItemWidth={76}>
        {ROUTINE_ROW_FIELDS.map((field) => (
          <NumberCell
            key={field}
            label={labels[field]}
            defaultValue={initialRow[field]}
            inputMode="numeric"
            errorMessage={getErrorMessage(field)}
            onChangeText={(text) => actions.updateRow(row.id, { [field]: text })}
          />
        ))}
      </WrappingRow>
      <NumberCellErrors messages={ROUTINE_ROW_FIELDS.map(getErrorMessage)} />
      <MenuSheet
        isOpen={isMenuOpen}
        title={name}
        onClose={() => setIsMenuOpen(false)}
        items={[
          {
            title: t('routines:builder.moveUp'),
            icon: ArrowUp,
            isHidden: index === 0,
            onPress: () => actions.moveRow(row.id, index - 1),
          },
          {
            title: t('routines:builder.moveDown'),
            icon: ArrowDown,
            isHidden: isLast,
            onPress: () => actions.moveRow(row.id, index + 1),
          },
          {
            title: t('routines:builder.remove'),
            icon: Trash,
            isDestructive: true,
            onPress: () => actions.removeRow(row),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', marginStart: -spacing.md, marginEnd: -spacing.xs },
  handle: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  name: { flex: 1, marginStart: spacing.md },
});
