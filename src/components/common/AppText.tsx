import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { clampValue } from '../../domain/math';
import { useScript } from '../../hooks/language/useScript';
import type { ColorName } from '../../theme/themes';
import { textVariants, type FontWeight, type TextVariant } from '../../theme/tokens';
import { getTextStyle } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

/** Larger text scales less, but never ends up smaller than body text at 200%. */
const MAX_HEADING_SIZE = 36;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Gives every digit the same width, so that a changing number does not shift. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  isCentered,
  isNumeric,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const script = useScript();
  return (
    <Text
      maxFontSizeMultiplier={clampValue(MAX_HEADING_SIZE / textVariants[variant].fontSize, 1.3, 2)}
      style={[
        getTextStyle(script, variant, weight),
        // React Native mirrors `left`. Without it, iOS aligns text by the device's language.
        { color: colors[color], textAlign: isCentered ? 'center' : 'left' },
        isNumeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
