import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getExercise, type ExerciseId } from '../../domain/exercises/catalogue';
import { findLastSets } from '../../domain/progress/sessions';
import type { ManualLogValues } from '../../domain/training/manualLog';
import type { Session } from '../../domain/training/session';
import { useLogRows } from '../../hooks/manualLog/useLogExercises';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';
import { setColumns } from './setColumns';
import { SetRow } from './SetRow';

interface LogExerciseCardProps {
  exerciseId: ExerciseId;
  exerciseIndex: number;
  /** The sessions before this one, oldest first. */
  earlierSessions: readonly Session[];
  onRemove(): void;
}

export function LogExerciseCard({
  exerciseId,
  exerciseIndex,
  earlierSessions,
  onRemove,
}: LogExerciseCardProps): ReactElement {
  const { t } = useTranslation();
  const unit = useWatch<ManualLogValues, 'unit'>({ name: 'unit' });
  const { rows, addRow, removeRow } = useLogRows(exerciseIndex);
  const previousSets = useMemo(
    () => findLastSets(earlierSessions, exerciseId),
    [earlierSessions, exerciseId],
  );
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
    <Card testID={`log-${exerciseId}`} style={styles.card}>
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
      <View>
        <View aria-hidden style={[setColumns.row, styles.columnTitles]}>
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
        {rows.map((row, rowIndex) => (
          <SetRow
            key={row.id}
            exerciseId={exerciseId}
            exerciseIndex={exerciseIndex}
            rowIndex={rowIndex}
            unit={unit}
            previousSet={previousSets.at(rowIndex)}
            onDelete={rows.length > 1 ? () => removeRow(rowIndex) : onRemove}
          />
        ))}
      </View>
      <View style={styles.bar}>
        <Button
          label={t('manualLog:addSet')}
          icon={Plus}
          variant="secondary"
          isCompact
          onPress={addRow}
          style={styles.fill}
        />
        <IconButton
          icon={Minus}
          accessibilityLabel={t('manualLog:removeLastSet')}
          disabled={rows.length === 1}
          onPress={() => removeRow(rows.length - 1)}
          style={styles.removeButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingVertical: spacing.md },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
  },
  fill: { flex: 1 },
  columnTitles: { paddingBottom: spacing.xs },
  removeButton: { borderRadius: radius.card },
});
