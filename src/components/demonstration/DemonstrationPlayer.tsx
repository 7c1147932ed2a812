import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import type { FaultId } from '../../domain/exercises/faults';
import { clampValue } from '../../domain/math';
import { radius, spacing } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { FigureViewport } from './FigureViewport';
import type { FormVariant } from './MistakeComparison';
import { OrbitArea } from './OrbitArea';
import { PlaybackControls } from './PlaybackControls';
import { usePlayerStore } from './usePlayerStore';
import { ViewpointPresets } from './ViewpointPresets';

interface DemonstrationPlayerProps {
  exerciseId: ExerciseId;
  /** The mistake under comparison. It sets the default camera angle of both variants. */
  faultId?: FaultId;
  variant: FormVariant;
  isScrolledOut?: boolean;
}

/** The canvas always renders at the screen's pixel density, so its size is capped on tablets. */
export function usePlayerHeight(): number {
  return clampValue(useWindowDimensions().height * 0.54, 320, 560);
}

export function DemonstrationPlayer({
  exerciseId,
  faultId,
  variant,
  isScrolledOut,
}: DemonstrationPlayerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const height = usePlayerHeight();
  const store = usePlayerStore(exerciseId, faultId);
  const hasFailed = useStore(store, (state) => state.hasFailed);
  return (
    <LinearGradient colors={[colors.surfaceElevated, colors.surface]} style={[styles.player, { height }]}>
      <View style={styles.topBar}>{!hasFailed && <ViewpointPresets store={store} />}</View>
      <OrbitArea store={store}>
        <FigureViewport
          exerciseId={exerciseId}
          faultId={variant === 'mistake' ? faultId : undefined}
          store={store}
          isScrolledOut={isScrolledOut}
          style={styles.viewport}
        />
      </OrbitArea>
      <View style={styles.bottomBar}>
        {hasFailed ? (
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('demonstration:unavailable')}
          </AppText>
        ) : (
          <PlaybackControls store={store} />
        )}
      </View>
    </LinearGradient>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  player: { borderRadius: radius.sheet, borderWidth: 1, borderColor: colors.border, overflow: 'hidden' },
  // The bars overlap the empty margin around the figure.
  topBar: { zIndex: 1, paddingTop: spacing.sm, paddingHorizontal: spacing.md, marginBottom: -spacing.lg },
  bottomBar: { paddingBottom: spacing.md, paddingHorizontal: spacing.md, marginTop: -spacing.xs },
  viewport: { flex: 1 },
}));
