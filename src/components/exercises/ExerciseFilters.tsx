import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EQUIPMENT_IDS, EXERCISE_CATEGORIES } from '../../domain/exercises/types';
import type { ExerciseFilter } from '../../hooks/exercises/useExerciseFilter';
import { spacing } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { SearchField } from './SearchField';

interface ExerciseFiltersProps {
  filter: ExerciseFilter;
  onChange(changes: Partial<ExerciseFilter>): void;
}

export function ExerciseFilters({ filter, onChange }: ExerciseFiltersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.search}>
        <SearchField query={filter.query} onChangeQuery={(query) => onChange({ query })} />
      </View>
      <FilterChips
        values={EXERCISE_CATEGORIES}
        selectedValue={filter.category}
        unfilteredLabel={t('library:filters.allCategories')}
        getLabel={(category) => t(`catalogue:categories.${category}`)}
        onSelect={(category) => onChange({ category })}
      />
      <FilterChips
        values={EQUIPMENT_IDS}
        selectedValue={filter.equipment}
        unfilteredLabel={t('library:filters.anyEquipment')}
        getLabel={(equipment) => t(`catalogue:equipment.${equipment}`)}
        onSelect={(equipment) => onChange({ equipment })}
      />
    </View>
  );
}

interface FilterChipsProps<Value> {
  values: readonly Value[];
  selectedValue: Value | null;
  unfilteredLabel: string;
  getLabel(value: Value): string;
  onSelect(value: Value | null): void;
}

function FilterChips<Value extends string>({
  values,
  selectedValue,
  unfilteredLabel,
  getLabel,
  onSelect,
}: FilterChipsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      <Chip label={unfilteredLabel} isSelected={selectedValue === null} onPress={() => onSelect(null)} />
      {values.map((value) => (
        <Chip
          key={value}
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value === selectedValue ? null : value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
