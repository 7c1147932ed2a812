import { useCalendars, useLocales, Weekday } from 'expo-localization';

import { DAYS_PER_WEEK } from '../../domain/progress/calendar';
import { findDeviceLocale, LANGUAGE_DETAILS } from '../../i18n/languages';
import { useLanguage } from './useLanguage';

/** Returns 0 for Monday to 6 for Sunday. The device's calendar decides if the app is in one of its languages. */
export function useFirstWeekdayIndex(): number {
  const language = useLanguage();
  const deviceLocale = findDeviceLocale(language, useLocales());
  const [{ firstWeekday }] = useCalendars();
  if (!deviceLocale || firstWeekday === null) return LANGUAGE_DETAILS[language].firstWeekdayIndex;
  return (firstWeekday - Weekday.MONDAY + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}
