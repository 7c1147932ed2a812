import LottieView from 'lottie-react-native';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { useFirstCelebration } from '../../../hooks/progress/useFirstCelebration';
import { useTheme } from '../../../theme/useTheme';
import { createBadgeAnimation, createLevelAnimation } from './celebrationAnimations';

const ENTRANCE_DELAY_MS = 350;
/** How far the animation extends beyond each side of `children`, relative to `size`. */
const OVERFLOW_FRACTION = 0.7;

interface CelebrationProps {
  kind: 'badge' | 'level';
  achievementId: string;
  /** The width and height of `children`. */
  size: number;
  children: ReactNode;
}

/** Plays an animation behind `children`, once per achievement. */
export function Celebration({ kind, achievementId, size, children }: CelebrationProps): ReactElement {
  const { colors } = useTheme();
  const isFirst = useFirstCelebration(`${kind}/${achievementId}`);
  const isMotionReduced = useReducedMotion();
  const shouldPlay = isFirst && !isMotionReduced;
  const animation = useMemo(
    () => (kind === 'badge' ? createBadgeAnimation(colors.proAccent) : createLevelAnimation(colors.accent)),
    [kind, colors],
  );
  const scale = useSharedValue(shouldPlay ? 0.6 : 1);
  useEffect(() => scale.set(withDelay(ENTRANCE_DELAY_MS, withSpring(1, { dampingRatio: 0.45 }))), [scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <View>
      {shouldPlay && (
        <View
          testID={`${kind}-animation`}
          pointerEvents="none"
          style={{ position: 'absolute', inset: -size * OVERFLOW_FRACTION }}
        >
          <LottieView source={animation} autoPlay loop={false} style={styles.animation} />
        </View>
      )}
      <Animated.View style={scaleStyle}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ animation: { flex: 1 } });
