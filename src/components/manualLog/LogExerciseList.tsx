import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import type { ManualLogValues } from '../../domain/training/manualLog';
import { listInvalidRows } from '../../domain/training/manualLogRows';
import { useLogActions } from '../../hooks/manualLog/useLogActions';
import { useLogItems, type LogItem } from '../../hooks/manualLog/useLogItems';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { ExercisePicker } from '../exercises/ExercisePicker';
import { FirstExercisePrompt } from '../exercises/FirstExercisePrompt';
import { LogCardFooter, LogCardHeader, LogCardRow } from './LogExerciseCard';
import { SetRow } from './SetRow';

/** Fills a tablet's screen. */
const INITIAL_ITEM_COUNT = 20;
/** The mounted part of the list, in screen heights. */
const WINDOW_SIZE = 5;
const SCROLL_RETRY_DELAY_MS = 100;

export function LogExerciseList({ header }: { header: ReactElement | null }): ReactElement {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<ManualLogValues>();
  const { submitCount } = useFormState({ control });
  const unit = useWatch({ control, name: 'unit' });
  const items = useLogItems();
  const actions = useLogActions();
  const listRef = useRef<FlatList<LogItem>>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [scrollRetryCount, setScrollRetryCount] = useState(0);

  const scrollToInvalidRow = useEffectEvent(() => {
    const setId = listInvalidRows(getValues()).at(0)?.setId;
    const index = items.findIndex(({ key }) => key === setId);
    if (index !== -1) listRef.current?.scrollToIndex({ index, viewPosition: 0.3 });
  });
  useEffect(() => {
    if (submitCount > 0) scrollToInvalidRow();
  }, [submitCount, scrollRetryCount]);

  /** The list cannot scroll to a row that it has not measured, and each scroll to its end measures more. */
  function retryScroll(): void {
    listRef.current?.scrollToEnd({ animated: false });
    setTimeout(() => setScrollRetryCount((count) => count + 1), SCROLL_RETRY_DELAY_MS);
  }

  function selectExercise(exerciseId: ExerciseId): void {
    setIsPickerOpen(false);
    actions.addExercise(exerciseId);
  }

  function renderItem({ item }: { item: LogItem }): ReactElement {
    const { exerciseId, exerciseIndex } = item;
    if (item.type === 'header')
      return (
        <LogCardHeader
          exerciseId={exerciseId}
          unit={unit}
          onRemove={() => actions.removeExercise(exerciseIndex)}
        />
      );
    if (item.type === 'footer')
      return (
        <LogCardFooter
          rowCount={item.rowCount}
          onAddRow={() => actions.addRow(exerciseIndex)}
          onRemoveLastRow={() => actions.removeRow(exerciseIndex, item.rowCount - 1)}
        />
      );
    return (
      <LogCardRow>
        <SetRow
          exerciseId={exerciseId}
          exerciseIndex={exerciseIndex}
          rowIndex={item.rowIndex}
          amount={item.row.amount}
          weight={item.row.weight.text}
          isChecked={item.row.isChecked}
          previousSet={item.previousSet}
          unit={unit}
          isSubmitted={submitCount > 0}
          actions={actions}
        />
      </LogCardRow>
    );
  }

  const addButtonProps = {
    label: t('manualLog:addExercise'),
    icon: Plus,
    onPress: () => setIsPickerOpen(true),
  };

  return (
    <>
      <FlatList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        initialNumToRender={INITIAL_ITEM_COUNT}
        windowSize={WINDOW_SIZE}
        // Android takes the focus from a text field that is clipped.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <FirstExercisePrompt
            title={t('manualLog:empty.title')}
            message={t('manualLog:empty.message')}
            onSelect={actions.addExercise}
          >
            <Button {...addButtonProps} />
          </FirstExercisePrompt>
        }
        ListFooterComponent={items.length > 0 ? <Button {...addButtonProps} variant="secondary" /> : null}
        onScrollToIndexFailed={retryScroll}
      />
      <ExercisePicker
        isOpen={isPickerOpen}
        onSelect={selectExercise}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs },
  header: { gap: spacing.lg, paddingBottom: spacing.lg },
});
