import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Exercise } from '../../domain/exercises/catalogue';
import {
  EMPTY_FILTER,
  useExerciseFilter,
  type ExerciseFilter,
} from '../../hooks/exercises/useExerciseFilter';
import { useProGate } from '../../hooks/pro/useProGate';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { StatusMessage } from '../common/StatusMessage';
import { Tag } from '../common/Tag';
import { ExerciseFilters } from './ExerciseFilters';
import { ExerciseRow } from './ExerciseRow';

interface ExerciseListProps {
  selectedExercise?: Exercise;
  onSelect(exercise: Exercise): void;
}

/** The catalogue under a search field and filters. */
export function ExerciseList({ selectedExercise, onSelect }: ExerciseListProps): ReactElement {
  const { t } = useTranslation();
  const { isPro } = useProGate();
  const { filter, exercises, updateFilter } = useExerciseFilter();
  const listRef = useRef<FlashListRef<Exercise>>(null);
  // Search results are ordered by relevance, so their categories interleave.
  const isGrouped = filter.query === '' && filter.category === null;

  useAnnouncement(
    filter === EMPTY_FILTER ? undefined : t('programs:amounts.exercises', { count: exercises.length }),
  );

  function applyFilter(changes: Partial<ExerciseFilter>): void {
    updateFilter(changes);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function selectExercise(exercise: Exercise): void {
    Keyboard.dismiss();
    onSelect(exercise);
  }

  return (
    <View style={styles.fill}>
      <ExerciseFilters filter={filter} onChange={applyFilter} />
      <FlashList
        ref={listRef}
        data={exercises}
        keyExtractor={(exercise) => exercise.id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        renderItem={({ item: exercise, index }) => (
          <>
            {isGrouped && exercises[index - 1]?.category !== exercise.category && (
              <AppText
                role="heading"
                variant="subheading"
                style={[styles.heading, index > 0 && styles.laterHeading]}
              >
                {t(`catalogue:categories.${exercise.category}`)}
              </AppText>
            )}
            <ExerciseRow
              exercise={exercise}
              isLocked={exercise.proOnly && !isPro}
              isSelected={exercise === selectedExercise}
              onPress={() => selectExercise(exercise)}
            />
          </>
        )}
        ListEmptyComponent={
          <StatusMessage icon={SearchX} title={t('library:empty.title')} message={t('library:empty.message')}>
            <Button
              variant="secondary"
              label={t('library:empty.action')}
              onPress={() => applyFilter(EMPTY_FILTER)}
            />
          </StatusMessage>
        }
        ListFooterComponent={exercises.some((exercise) => exercise.beta) ? <BetaFootnote /> : null}
      />
    </View>
  );
}

function BetaFootnote(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.footnote}>
      <Tag label={t('common:labels.beta')} color="textSecondary" />
      <AppText variant="label" color="textSecondary" style={styles.fill}>
        {t('library:beta.explanation')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: spacing.lg, paddingTop: spacing.sm },
  heading: { paddingBottom: spacing.sm },
  laterHeading: { paddingTop: spacing.lg },
  footnote: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingTop: spacing.md },
});
