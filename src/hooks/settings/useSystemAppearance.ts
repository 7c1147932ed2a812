import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useSettingsStore } from '../../store/settingsStore';
import { THEMES } from '../../theme/themes';

/** Makes the system's pickers and sheets light or dark to match the selected theme. */
export function useSystemAppearance(): void {
  const { systemAppearance } = useServices();
  const theme = useSettingsStore((settings) => settings.theme);

  useEffect(() => {
    if (theme === 'system') systemAppearance.setColorScheme('unspecified');
    else systemAppearance.setColorScheme(THEMES[theme].isDark ? 'dark' : 'light');
  }, [systemAppearance, theme]);
}
