import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { THEMES, type ThemeId } from '../../theme/themes';
import { PREVIEW_HEIGHT, PREVIEW_WIDTH } from './PickerOption';

/** A miniature screen with a title, a score card and a button. */
export function ThemePreview({ themeId }: { themeId: ThemeId }): ReactElement {
  const { colors } = THEMES[themeId];
  const ring = { fill: 'none', stroke: colors.accent, strokeWidth: 4.5 };
  return (
    <Svg width={PREVIEW_WIDTH} height={PREVIEW_HEIGHT} viewBox="0 0 62 96">
      <Rect width={62} height={96} fill={colors.background} />
      <Rect x={8} y={11} width={28} height={5} rx={2.5} fill={colors.textPrimary} />
      <Rect x={8} y={19} width={18} height={3} rx={1.5} fill={colors.textSecondary} />
      <Rect x={8} y={28} width={46} height={42} rx={7} fill={colors.surfaceElevated} />
      <Circle cx={31} cy={49} r={12} strokeOpacity={0.2} {...ring} />
      <Path d="M31 37 A12 12 0 1 1 19 49" strokeLinecap="round" {...ring} />
      <Rect x={8} y={76} width={46} height={11} rx={4.5} fill={colors.accent} />
    </Svg>
  );
}
