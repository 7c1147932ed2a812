/* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate every language at launch. */
import type { Language } from './languages';
import type { resources } from './locales/en';

type Resources = Record<keyof typeof resources, object>;

const MODULE_LOADERS: Record<Language, () => { resources: Resources }> = {
  en: () => require('./locales/en'),
  es: () => require('./locales/es'),
  de: () => require('./locales/de'),
  ja: () => require('./locales/ja'),
  hi: () => require('./locales/hi'),
  ar: () => require('./locales/ar'),
};

/** Returns the namespaces of `language`. Its module also registers its plural rules. */
export function loadResources(language: Language): Resources {
  return MODULE_LOADERS[language]().resources;
}
