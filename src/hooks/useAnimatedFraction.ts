import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { clampValue } from '../domain/math';

/** Returns a value that starts at 0 and animates to `fraction`, clamped to 0 to 1. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(withTiming(clampValue(fraction, 0, 1), { duration: 500 }));
  }, [animatedFraction, fraction]);
  return animatedFraction;
}
