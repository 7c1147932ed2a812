import { mixColors } from './mixColors';
import { THEME_IDS, THEMES, type Theme, type ThemeId } from './themes';

export const BUILT_IN_BACKGROUND_IDS = ['aurora', 'summit', 'dunes', 'tide'] as const;
export type BuiltInBackgroundId = (typeof BUILT_IN_BACKGROUND_IDS)[number];

/** Opacity of the theme's background colour over the user's photo, which can be pure white or pure black. */
export const PHOTO_SCRIM_OPACITY = 0.82;

const COLORED_TEXT_NAMES = ['textSecondary', 'accent', 'success', 'warning', 'error', 'proAccent'] as const;
const CONTRAST_BOOST = 0.3;

function boostTextContrast(theme: Theme): Theme {
  const colors = { ...theme.colors };
  for (const name of COLORED_TEXT_NAMES) {
    colors[name] = mixColors(colors[name], theme.isDark ? '#FFFFFF' : '#000000', CONTRAST_BOOST);
  }
  return { ...theme, colors };
}

/** With the regular text colours, an image would have to be almost invisible to keep 4.5:1 contrast. */
export const THEMES_OVER_IMAGE = Object.fromEntries(
  THEME_IDS.map((themeId) => [themeId, boostTextContrast(THEMES[themeId])]),
) as Record<ThemeId, Theme>;
