import { useIsFocused } from '@react-navigation/native';
import { Suspense, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { findFormRule, type ExerciseId } from '../../domain/exercises/catalogue';
import type { FaultId } from '../../domain/exercises/faults';
import { useIsForeground } from '../../hooks/useIsForeground';
import { ErrorBoundary } from '../common/ErrorBoundary';
import { ExerciseArtwork } from '../exercises/ExerciseArtwork';
import { LazyDemonstrationCanvas } from './LazyDemonstrationCanvas';
import type { PlayerStore } from './playerStore';

interface FigureViewportProps {
  exerciseId: ExerciseId;
  faultId?: FaultId;
  store: PlayerStore;
  isScrolledOut?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows the 3D canvas, or a still image whenever the canvas is unneeded or unavailable. */
export function FigureViewport({
  exerciseId,
  faultId,
  store,
  isScrolledOut = false,
  style,
}: FigureViewportProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const hasFailed = useStore(store, (state) => state.hasFailed);
  // Under Reduce Motion the player starts paused, on the frame that the still image shows.
  const differsFromStill = useStore(store, (state) => state.isPlaying || state !== store.getInitialState());
  const reportFailure = useCallback(() => store.setState({ hasFailed: true }), [store]);

  const rule = faultId && findFormRule(exerciseId, faultId);
  const exercise = t(`catalogue:exercises.${exerciseId}.name`);
  const label = rule
    ? t('demonstration:mistakeLabel', { exercise, mistake: t(`coaching:messages.${rule.messageId}.mistake`) })
    : t('demonstration:label', { exercise });
  const showsCanvas = isFocused && isForeground && !hasFailed && (differsFromStill || rule !== undefined);
  const placeholder = <StillFigure exerciseId={exerciseId} isDimmed />;
  return (
    <View accessible role="img" accessibilityLabel={label} testID="demonstration" style={style}>
      {showsCanvas ? (
        <ErrorBoundary onError={reportFailure} renderFallback={() => placeholder}>
          <Suspense fallback={placeholder}>
            <LazyDemonstrationCanvas
              exerciseId={exerciseId}
              faultId={faultId}
              store={store}
              isScrolledOut={isScrolledOut}
              placeholder={placeholder}
              onError={reportFailure}
            />
          </Suspense>
        </ErrorBoundary>
      ) : (
        <StillFigure exerciseId={exerciseId} />
      )}
    </View>
  );
}

function StillFigure({ exerciseId, isDimmed }: { exerciseId: ExerciseId; isDimmed?: boolean }): ReactElement {
  return (
    <View testID="demonstration-still" style={[styles.still, isDimmed && styles.dimmed]}>
      <ExerciseArtwork exerciseId={exerciseId} width="84%" height="84%" />
    </View>
  );
}

const styles = StyleSheet.create({
  still: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dimmed: { opacity: 0.15 },
});
