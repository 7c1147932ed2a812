// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';

import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { useSettingsStore } from '../store/settingsStore';
import { formatNumber, setFormatLocale } from './format';
import { FALLBACK_LANGUAGE, resolveLanguage, resolveLocaleTag, type Language } from './languages';
import { loadResources } from './loadResources';

export async function activateLanguage(language: Language): Promise<void> {
  for (const [namespace, strings] of Object.entries(loadResources(language)))
    if (!i18next.hasResourceBundle(language, namespace))
      i18next.addResourceBundle(language, namespace, strings);
  setFormatLocale(resolveLocaleTag(language, getLocales()));
  await i18next.changeLanguage(language);
}

/** Call after the stores are hydrated. */
export async function initializeI18n(): Promise<void> {
  await i18next.use(initReactI18next).init({
    lng: FALLBACK_LANGUAGE,
    fallbackLng: FALLBACK_LANGUAGE,
    defaultNS: 'common',
    resources: { [FALLBACK_LANGUAGE]: loadResources(FALLBACK_LANGUAGE) },
    interpolation: { escapeValue: false },
  });
  // The built-in `number` format knows only the language, not the region.
  i18next.services.formatter?.add('number', (value: number) => formatNumber(value, {}));
  await activateLanguage(resolveLanguage(useSettingsStore.getState().language, getLocales()));
}
