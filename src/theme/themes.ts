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
  proFill: string;
  textOnProFill: string;
}

export type ColorName = keyof ThemeColors;

export interface Theme {
  isDark: boolean;
  proOnly: boolean;
  colors: ThemeColors;
}

export const THEME_IDS = ['midnight', 'daylight', 'cobalt', 'ember', 'sage'] as const;
export type ThemeId = (typeof THEME_IDS)[number];

/** A light theme's `proAccent` is dark enough for text, and looks brown as a fill. */
const PRO_FILL_COLORS = { proFill: '#D4AF37', textOnProFill: '#0B0F14' };

export const THEMES: Record<ThemeId, Theme> = {
  midnight: {
    isDark: true,
    proOnly: false,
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
      ...PRO_FILL_COLORS,
    },
  },
  daylight: {
    isDark: false,
    proOnly: false,
    colors: {
      background: '#FFFFFF',
      surface: '#F8FAFC',
      surfaceElevated: '#F1F5F9',
      border: '#E2E8F0',
      textPrimary: '#0F172A',
      textSecondary: '#475569',
      accent: '#0369A1',
      textOnAccent: '#FFFFFF',
      success: '#137036',
      warning: '#9F4708',
      error: '#B91C1C',
      proAccent: '#7A6308',
      ...PRO_FILL_COLORS,
    },
  },
  cobalt: {
    isDark: true,
    proOnly: true,
    colors: {
      background: '#060D24',
      surface: '#0D1838',
      surfaceElevated: '#15234D',
      border: '#FFFFFF1A',
      textPrimary: '#F2F5FF',
      textSecondary: '#A3B1D9',
      accent: '#709BFF',
      textOnAccent: '#060D24',
      success: '#22C55E',
      warning: '#F59E0B',
      error: '#F87171',
      proAccent: '#D4AF37',
      ...PRO_FILL_COLORS,
    },
  },
  ember: {
    isDark: true,
    proOnly: true,
    colors: {
      background: '#120B09',
      surface: '#1C1310',
      surfaceElevated: '#271A16',
      border: '#FFFFFF14',
      textPrimary: '#FBF3EE',
      textSecondary: '#BFA99E',
      accent: '#FF8A4C',
      textOnAccent: '#1A0C05',
      success: '#4ADE80',
      warning: '#FACC15',
      error: '#FB7185',
      proAccent: '#D4AF37',
      ...PRO_FILL_COLORS,
    },
  },
  sage: {
    isDark: false,
    proOnly: true,
    colors: {
      background: '#F5F4EC',
      surface: '#FDFCF7',
      surfaceElevated: '#ECEEE2',
      border: '#DADDCD',
      textPrimary: '#16211A',
      textSecondary: '#4A5A4E',
      accent: '#1F6152',
      textOnAccent: '#FFFFFF',
      success: '#2F6B12',
      warning: '#92440A',
      error: '#AE1C1C',
      proAccent: '#705A06',
      ...PRO_FILL_COLORS,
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
