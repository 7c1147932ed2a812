import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedFraction } from '../../hooks/useAnimatedFraction';
import { applyOpacity, type ColorName } from '../../theme/themes';
import { radius } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface BarMeterProps {
  /** 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  color?: ColorName;
}

export function BarMeter({ fraction, accessibilityLabel, color = 'accent' }: BarMeterProps): ReactElement {
  const { colors } = useTheme();
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.bar, { backgroundColor: applyOpacity(colors[color], 0.16) }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.full, overflow: 'hidden' } });
