import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { applyOpacity, TINT_OPACITY, type ColorName } from '../../theme/themes';
import { radius } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../common/Card';

/** A card with a border and a gradient in `color`. */
export function TintedCard({
  color,
  style,
  children,
  ...viewProps
}: ViewProps & { color: ColorName }): ReactElement {
  const tint = useTheme().colors[color];
  return (
    <Card style={[styles.card, { borderColor: applyOpacity(tint, 0.35) }, style]} {...viewProps}>
      <LinearGradient
        colors={[applyOpacity(tint, TINT_OPACITY), applyOpacity(tint, 0)]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { overflow: 'hidden', borderRadius: radius.button } });
