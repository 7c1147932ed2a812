import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

const STAGGER_MS = 60;
const MAX_ANIMATED_COUNT = 8;

/** Fades and rises into position. `index` is its order among its siblings. */
export function FadeInView({ index = 0, style, ...viewProps }: ViewProps & { index?: number }): ReactElement {
  const progress = useSharedValue(index < MAX_ANIMATED_COUNT ? 0 : 1);
  useEffect(() => progress.set(withDelay(index * STAGGER_MS, withTiming(1))), [index, progress]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: 12 * (1 - progress.get()) }],
  }));
  return <Animated.View style={[style, entranceStyle]} {...viewProps} />;
}
