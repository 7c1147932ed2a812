/** An exercise's card is split into parts, so that the list can virtualize its rows. */
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getExercise, type ExerciseId } from '../../domain/exercises/catalogue';
import type { WeightUnit } from '../../domain/training/weight';
import { radius, spacing } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';
import { setColumns } from './setColumns';

interface LogCardHeaderProps {
  exerciseId: ExerciseId;
  unit: WeightUnit;
  onRemove(): void;
}

export function LogCardHeader({ exerciseId, unit, onRemove }: LogCardHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mode, category } = getExercise(exerciseId);
  const name = t(`catalogue:exercises.${exerciseId}.name`);
  const columnTitles = [
    t('manualLog:columns.set'),
    t('manualLog:columns.previous'),
    ...(mode === 'hold'
      ? [t('common:labels.seconds')]
      : [t('common:labels.reps'), t(`common:units.${unit}`)]),
  ];

  return (
    <View style={[styles.part, styles.header]}>
      <View style={styles.bar}>
        <ExerciseThumbnail exerciseId={exerciseId} size={48} />
        <View style={styles.fill}>
          <AppText role="heading" variant="subheading">
            {name}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {t(`catalogue:categories.${category}`)}
          </AppText>
        </View>
        <IconButton
          icon={Trash}
          color="textSecondary"
          isPlain
          accessibilityLabel={t('manualLog:removeExercise', { name })}
          onPress={onRemove}
        />
      </View>
      <View aria-hidden style={setColumns.row}>
        {columnTitles.map((title, index) => (
          <AppText
            key={title}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
            style={index === 0 ? setColumns.number : setColumns.value}
          >
            {title}
          </AppText>
        ))}
        <View style={setColumns.check} />
      </View>
    </View>
  );
}

export function LogCardRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().part}>{children}</View>;
}

interface LogCardFooterProps {
  rowCount: number;
  onAddRow(): void;
  onRemoveLastRow(): void;
}

export function LogCardFooter({ rowCount, onAddRow, onRemoveLastRow }: LogCardFooterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.part, styles.bar, styles.footer]}>
      <Button
        label={t('manualLog:addSet')}
        icon={Plus}
        variant="secondary"
        isCompact
        onPress={onAddRow}
        style={styles.fill}
      />
      <IconButton
        icon={Minus}
        accessibilityLabel={t('manualLog:removeLastSet')}
        disabled={rowCount === 1}
        onPress={onRemoveLastRow}
        style={styles.removeButton}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  part: {
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
  },
  footer: {
    marginBottom: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomStartRadius: radius.card,
    borderBottomEndRadius: radius.card,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
  },
  fill: { flex: 1 },
  removeButton: { borderRadius: radius.card },
}));
