import type { Locale } from 'expo-localization';

import type { Script } from '../theme/tokens';

export const LANGUAGES = ['en', 'es', 'de', 'ja', 'hi', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LanguageSetting = Language | 'system';

export const FALLBACK_LANGUAGE = 'en';

const MONDAY_INDEX = 0;
const SATURDAY_INDEX = 5;
const SUNDAY_INDEX = 6;

interface LanguageDetails {
  /** The name in the language itself, so that its speakers find it whatever language is active. */
  name: string;
  script: Script;
  /** Applies when the language is not one of the device's. */
  firstWeekdayIndex: number;
}

export const LANGUAGE_DETAILS: Record<Language, LanguageDetails> = {
  en: { name: 'English', script: 'latin', firstWeekdayIndex: SUNDAY_INDEX },
  es: { name: 'Español', script: 'latin', firstWeekdayIndex: MONDAY_INDEX },
  de: { name: 'Deutsch', script: 'latin', firstWeekdayIndex: MONDAY_INDEX },
  ja: { name: '日本語', script: 'japanese', firstWeekdayIndex: SUNDAY_INDEX },
  hi: { name: 'हिन्दी', script: 'devanagari', firstWeekdayIndex: SUNDAY_INDEX },
  ar: { name: 'العربية', script: 'arabic', firstWeekdayIndex: SATURDAY_INDEX },
};

export function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** `deviceLocales` are in the user's order of preference. */
export function resolveLanguage(setting: LanguageSetting, deviceLocales: readonly Locale[]): Language {
  if (setting !== 'system') return setting;
  return deviceLocales.map((locale) => locale.languageCode).find(isLanguage) ?? FALLBACK_LANGUAGE;
}

export function findDeviceLocale(language: Language, deviceLocales: readonly Locale[]): Locale | undefined {
  return deviceLocales.find((locale) => locale.languageCode === language);
}

/** Returns the BCP 47 tag of `language`, with the device's region if it is one of the device's languages. */
export function resolveLocaleTag(language: Language, deviceLocales: readonly Locale[]): string {
  const regionCode = findDeviceLocale(language, deviceLocales)?.regionCode;
  return regionCode ? `${language}-${regionCode}` : language;
}
