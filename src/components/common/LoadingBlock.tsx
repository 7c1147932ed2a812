import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radius } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** A skeleton placeholder for content that is loading. */
export function LoadingBlock({ height }: { height: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 700 }), -1, true)), [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel={t('common:labels.loading')}
      style={{ height, opacity, borderRadius: radius.card, backgroundColor: colors.surfaceElevated }}
    />
  );
}
