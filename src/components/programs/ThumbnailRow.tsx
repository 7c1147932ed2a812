import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';

import { clampValue } from '../../domain/math';
import type { PlannedSet } from '../../domain/training/plan';
import { listExerciseIds } from '../../domain/training/plannedSets';
import { applyOpacity, TINT_OPACITY } from '../../theme/themes';
import { radius } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';

const MAX_TILE_COUNT = 5;
const TILE_GAP = 6;
/** Five tiles of this size fit a card on a 320 pt screen. */
const MIN_TILE_SIZE = 46;
const MAX_TILE_SIZE = 72;

export function ThumbnailRow({ items }: { items: readonly PlannedSet[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [tileSize, setTileSize] = useState(MIN_TILE_SIZE);
  const exerciseIds = listExerciseIds(items);
  const shownIds =
    exerciseIds.length > MAX_TILE_COUNT ? exerciseIds.slice(0, MAX_TILE_COUNT - 1) : exerciseIds;
  const names = exerciseIds.map((exerciseId) => t(`catalogue:exercises.${exerciseId}.name`));

  function fitTiles({ nativeEvent }: LayoutChangeEvent): void {
    const fittingSize = (nativeEvent.layout.width + TILE_GAP) / MAX_TILE_COUNT - TILE_GAP;
    setTileSize(clampValue(fittingSize, MIN_TILE_SIZE, MAX_TILE_SIZE));
  }

  return (
    <View onLayout={fitTiles} accessible role="img" accessibilityLabel={names.join(', ')} style={styles.row}>
      {shownIds.map((exerciseId) => (
        <ExerciseThumbnail key={exerciseId} exerciseId={exerciseId} size={tileSize} />
      ))}
      {shownIds.length < exerciseIds.length && (
        <View style={[styles.overflowTile, { width: tileSize }]}>
          <AppText variant="label" weight="semibold" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t('programs:amounts.more', { value: exerciseIds.length - shownIds.length })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: TILE_GAP },
  overflowTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: applyOpacity(colors.textSecondary, TINT_OPACITY),
  },
}));
