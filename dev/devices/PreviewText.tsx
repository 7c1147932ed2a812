import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { THEMES } from '../../src/theme/themes';
import { fontFamilies } from '../../src/theme/tokens';

export const DARK_COLORS = THEMES.midnight.colors;

interface PreviewTextProps extends TextProps {
  size: number;
  color?: string;
  isBold?: boolean;
}

/** Inter is tightened to about the width of the system fonts that the real surfaces use. */
export function PreviewText({
  size,
  color = DARK_COLORS.textSecondary,
  isBold,
  style,
  ...textProps
}: PreviewTextProps): ReactElement {
  const fontFamily = isBold ? fontFamilies.bold : fontFamilies.medium;
  const font = { fontFamily, fontSize: size, lineHeight: size * 1.2, letterSpacing: size * -0.025, color };
  return <Text numberOfLines={1} style={[font, style]} {...textProps} />;
}
