import type { TextStyle } from 'react-native';

import { fontFamilies, textVariants, type FontWeight, type Script, type TextVariant } from './tokens';

const SYSTEM_FONT_WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

/** Points added to each line. Arabic and Devanagari stack marks above and below their letters. */
const EXTRA_LINE_HEIGHTS: Record<Script, number> = { latin: 0, japanese: 1, devanagari: 3, arabic: 3 };
/** A smaller line clips the descenders of an Arabic large title. */
const ARABIC_LARGE_TITLE_LINE_HEIGHT = 52;

/** Inter covers only the Latin languages, so the others use the system font. */
export function getFontStyle(script: Script, weight: FontWeight): TextStyle {
  return script === 'latin'
    ? { fontFamily: fontFamilies[weight] }
    : { fontWeight: SYSTEM_FONT_WEIGHTS[weight] };
}

export function getTextStyle(script: Script, variant: TextVariant, weight?: FontWeight): TextStyle {
  const metrics = textVariants[variant];
  const isArabicLargeTitle = script === 'arabic' && variant === 'largeTitle';
  return {
    ...getFontStyle(script, weight ?? metrics.weight),
    fontSize: metrics.fontSize,
    lineHeight: isArabicLargeTitle
      ? ARABIC_LARGE_TITLE_LINE_HEIGHT
      : metrics.lineHeight + EXTRA_LINE_HEIGHTS[script],
    // Letter spacing breaks the joins of Arabic and Devanagari.
    letterSpacing: script === 'latin' ? metrics.letterSpacing : undefined,
  };
}
