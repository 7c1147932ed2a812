import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlannedSet } from '../../domain/training/plan';
import { listExerciseIds } from '../../domain/training/plannedSets';
import { radius } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';

/** Five tiles of this size fit a card on a 320 pt screen. */
const TILE_SIZE = 46;
const MAX_TILE_COUNT = 5;

export function ThumbnailRow({ items }: { items: readonly PlannedSet[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const exerciseIds = listExerciseIds(items);
  const shownIds =
    exerciseIds.length > MAX_TILE_COUNT ? exerciseIds.slice(0, MAX_TILE_COUNT - 1) : exerciseIds;
  const names = exerciseIds.map((exerciseId) => t(`catalogue:exercises.${exerciseId}.name`));
  return (
    <View accessible role="img" accessibilityLabel={names.join(', ')} style={styles.row}>
      {shownIds.map((exerciseId) => (
        <ExerciseThumbnail key={exerciseId} exerciseId={exerciseId} size={TILE_SIZE} />
      ))}
      {shownIds.length < exerciseIds.length && (
        <View style={styles.overflowTile}>
          <AppText variant="label" weight="semibold" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t('programs:amounts.more', { value: exerciseIds.length - shownIds.length })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: 6 },
  overflowTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceElevated,
  },
}));
