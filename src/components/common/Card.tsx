import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { PressableScale, type PressableScaleProps } from './PressableScale';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

export function PressableCard({ style, ...pressableProps }: PressableScaleProps): ReactElement {
  return <PressableScale style={[useStyles().card, style]} {...pressableProps} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
