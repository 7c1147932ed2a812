import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { activateLanguage } from '../../i18n';
import { getFormatLocale } from '../../i18n/format';
import { resolveLanguage, resolveLocaleTag } from '../../i18n/languages';
import { navigationRef } from '../../navigation/navigationRef';
import { useServices } from '../../services/ServicesContext';
import { applyLayoutDirection, type RestoredRouteName } from '../../store/directionReload';
import { useSettingsStore } from '../../store/settingsStore';
import { useVoiceLookup } from './useVoiceLookup';

function getRouteToRestore(): RestoredRouteName {
  const routeName = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;
  if (routeName === 'Workout' || routeName === 'CameraSet') return 'Workout';
  return routeName === 'Settings' ? routeName : 'Tabs';
}

/** Follows the Language setting, and the device's languages, which Android changes while the app runs. */
export function useLanguageEffects(): void {
  const { layoutDirection } = useServices();
  const deviceLocales = useLocales();
  const setting = useSettingsStore((settings) => settings.language);
  const language = resolveLanguage(setting, deviceLocales);
  const localeTag = resolveLocaleTag(language, deviceLocales);

  useEffect(() => {
    if (localeTag === getFormatLocale()) return;
    void activateLanguage(language).then(() => applyLayoutDirection(layoutDirection, getRouteToRestore()));
  }, [language, layoutDirection, localeTag]);

  useVoiceLookup(localeTag);
}
