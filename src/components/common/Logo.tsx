import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { LOGO } from '../../theme/logo';
import type { ThemeColors } from '../../theme/themes';

export function Logo({
  size,
  colors,
}: {
  size: number;
  colors: Pick<ThemeColors, 'accent' | 'textPrimary'>;
}): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 100 100"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={LOGO.limbsPath} stroke={colors.textPrimary} strokeWidth={LOGO.limbsWidth} />
      <Path d={LOGO.arcPath} stroke={colors.accent} strokeWidth={LOGO.arcWidth} />
      <Circle {...LOGO.joint} fill={colors.accent} />
    </Svg>
  );
}
