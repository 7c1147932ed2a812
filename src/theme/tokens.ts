export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { small: 8, card: 12, button: 16, sheet: 24, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const TABLET_MIN_WIDTH = 768;
export const MAX_CONTENT_WIDTH = 680;

export type Script = 'latin' | 'japanese' | 'devanagari' | 'arabic';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const textVariants = {
  hero: { fontSize: 64, lineHeight: 84, letterSpacing: -2, weight: 'bold' },
  display: { fontSize: 48, lineHeight: 63, letterSpacing: -1.5, weight: 'bold' },
  largeTitle: { fontSize: 32, lineHeight: 42, letterSpacing: -0.8, weight: 'bold' },
  title: { fontSize: 24, lineHeight: 32, letterSpacing: -0.5, weight: 'bold' },
  heading: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3, weight: 'semibold' },
  subheading: { fontSize: 18, lineHeight: 24, letterSpacing: -0.2, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 23, letterSpacing: 0, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'medium' },
} as const;

export type TextVariant = keyof typeof textVariants;

/** Keeps a view from mirroring. It is a plain object because the preview's `StyleSheet.create` rejects `direction`. */
export const leftToRightStyle = { direction: 'ltr' } as const;
