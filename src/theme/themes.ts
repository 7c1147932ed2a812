export interface ThemeColors {
  background: string;
  surface: string;
  surfaceElevated: string;
  border: string;
  textPrimary: string;
  textSecondary: string;
  accent: string;
  textOnAccent: string;
  success: string;
  warning: string;
  error: string;
  proAccent: string;
}

export type ColorName = keyof ThemeColors;

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const THEME_IDS = ['midnight', 'daylight'] as const;
export type ThemeId = (typeof THEME_IDS)[number];

export const THEMES: Record<ThemeId, Theme> = {
  midnight: {
    isDark: true,
    colors: {
      background: '#0A0E13',
      surface: '#12171F',
      surfaceElevated: '#1A2029',
      border: '#FFFFFF14',
      textPrimary: '#F1F5F9',
      textSecondary: '#94A3B8',
      accent: '#06B6D4',
      textOnAccent: '#0B0F14',
      success: '#22C55E',
      warning: '#F59E0B',
      error: '#F87171',
      proAccent: '#D4AF37',
    },
  },
  daylight: {
    isDark: false,
    colors: {
      background: '#FFFFFF',
      surface: '#F8FAFC',
      surfaceElevated: '#F1F5F9',
      border: '#E2E8F0',
      textPrimary: '#0F172A',
      textSecondary: '#475569',
      accent: '#0369A1',
      textOnAccent: '#FFFFFF',
      success: '#15803D',
      warning: '#B45309',
      error: '#B91C1C',
      proAccent: '#7A6308',
    },
  },
};

/** Opacity of a colour behind text or an icon of the same colour. */
export const TINT_OPACITY = 0.12;

/** Returns `hexColor` (#RRGGBB) with an alpha channel of `opacity` (0 to 1). */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor.slice(0, 7) +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
