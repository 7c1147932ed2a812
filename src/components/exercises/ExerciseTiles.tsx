import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { PressableCard } from '../common/Card';
import { ExerciseArtwork } from './ExerciseArtwork';

interface ExerciseTilesProps {
  exerciseIds: readonly ExerciseId[];
  onSelect(exerciseId: ExerciseId): void;
}

/** Exercises as pictures, three to a row. */
export function ExerciseTiles({ exerciseIds, onSelect }: ExerciseTilesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {exerciseIds.map((exerciseId) => {
        const name = t(`catalogue:exercises.${exerciseId}.name`);
        return (
          <PressableCard
            key={exerciseId}
            accessibilityLabel={name}
            onPress={() => onSelect(exerciseId)}
            style={styles.tile}
          >
            <ExerciseArtwork exerciseId={exerciseId} width="100%" height={88} />
            <AppText variant="caption" weight="semibold" isCentered maxFontSizeMultiplier={1.4}>
              {name}
            </AppText>
          </PressableCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexBasis: '26%', flexGrow: 1, gap: spacing.xs, padding: 2, paddingVertical: spacing.sm },
});
