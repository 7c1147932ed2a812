import { useColorScheme, type StyleSheet } from 'react-native';

import { useSettingsStore } from '../store/settingsStore';
import { THEMES_OVER_IMAGE } from './backgrounds';
import { THEMES, type Theme } from './themes';

export function useTheme(): Theme {
  const systemThemeId = useColorScheme() === 'light' ? 'daylight' : 'midnight';
  return useSettingsStore(({ theme, background }) => {
    const themes = background === 'none' ? THEMES : THEMES_OVER_IMAGE;
    return themes[theme === 'system' ? systemThemeId : theme];
  });
}

/** Returns a hook that gives the styles for the current theme, built once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? buildStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
