import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resources } from './locales/en';

export async function initializeI18n(): Promise<void> {
  await i18next.use(initReactI18next).init({
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en: resources },
    interpolation: { escapeValue: false },
  });
}
