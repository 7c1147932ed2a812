import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { clampValue } from '../../domain/math';
import { applyOpacity } from '../../theme/themes';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import type { PlayerStore } from './playerStore';

const THUMB_SIZE = 14;
const ACCESSIBILITY_STEP = 0.1;

export function Scrubber({ store }: { store: PlayerStore }): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const isRightToLeft = i18n.dir() === 'rtl';
  const travel = isRightToLeft ? -trackWidth : trackWidth;
  // A screen reader would announce every change, so the value is given only while paused.
  const pausedPercent = useStore(store, (state) =>
    state.isPlaying ? undefined : Math.round(state.progress * 100),
  );

  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(store.getState().progress);
    return store.subscribe((state) => progress.set(state.progress));
  }, [progress, store]);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (progress.get() - 1) * travel }] }));
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: progress.get() * travel }] }));

  function seekToProgress(targetProgress: number): void {
    store.setState({ isPlaying: false, progress: clampValue(targetProgress, 0, 1) });
  }

  function seekToTouch({ x }: { x: number }): void {
    seekToProgress(isRightToLeft ? 1 - x / trackWidth : x / trackWidth);
  }

  const drag = Gesture.Pan().withTestId('scrub').runOnJS(true).activeOffsetX([-2, 2]).onUpdate(seekToTouch);
  const tap = Gesture.Tap().runOnJS(true).onStart(seekToTouch);
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        role="slider"
        accessibilityLabel={t('demonstration:controls.position')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={pausedPercent}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
          seekToProgress(store.getState().progress + step);
        }}
        onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
        style={styles.touchArea}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  touchArea: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center', marginHorizontal: spacing.sm },
  track: {
    height: 4,
    borderRadius: radius.full,
    overflow: 'hidden',
    backgroundColor: applyOpacity(colors.textSecondary, 0.3),
  },
  fill: { flex: 1, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    start: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
