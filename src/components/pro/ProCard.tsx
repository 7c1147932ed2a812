import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { applyOpacity, TINT_OPACITY } from '../../theme/themes';
import { radius } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { Card } from '../common/Card';

/** A card with a gold border and gradient. */
export function ProCard({ style, children, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={[useStyles().card, style]} {...viewProps}>
      <LinearGradient
        colors={[applyOpacity(colors.proAccent, TINT_OPACITY), applyOpacity(colors.proAccent, 0)]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.button,
    borderColor: applyOpacity(colors.proAccent, 0.35),
  },
}));
