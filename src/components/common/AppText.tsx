import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../../theme/themes';
import { fontFamilies, textVariants, type FontWeight, type TextVariant } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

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
  const { weight: defaultWeight, ...metrics } = textVariants[variant];
  return (
    <Text
      maxFontSizeMultiplier={metrics.fontSize >= 24 ? 1.3 : 2}
      style={[
        metrics,
        { color: colors[color], fontFamily: fontFamilies[weight ?? defaultWeight] },
        isCentered && { textAlign: 'center' },
        isNumeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
