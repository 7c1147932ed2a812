/** Locale-aware formatting. A component that calls these also calls `useTranslation`, which re-renders it. */
import dayjs from 'dayjs';
import i18next from 'i18next';

import { convertFromKg, type WeightUnit } from '../domain/training/weight';
import { FALLBACK_LANGUAGE } from './languages';

/** Constructing an Intl formatter on Hermes calls into the platform, so formatters are reused. */
const numberFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

let formatLocale: string = FALLBACK_LANGUAGE;

export function getFormatLocale(): string {
  return formatLocale;
}

export function setFormatLocale(localeTag: string): void {
  formatLocale = localeTag;
  numberFormats.clear();
  dateFormats.clear();
}

export function formatNumber(
  value: number,
  options: Intl.NumberFormatOptions = { maximumFractionDigits: 0 },
): string {
  const cacheKey = JSON.stringify(options);
  const format = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(formatLocale, options);
  numberFormats.set(cacheKey, format);
  return format.format(value);
}

/** `date` is an ISO timestamp, a local YYYY-MM-DD date or epoch milliseconds. */
export function formatDate(date: string | number, options: Intl.DateTimeFormatOptions): string {
  const cacheKey = new Date().getTimezoneOffset() + JSON.stringify(options);
  // Hermes on iOS selects the Gregorian calendar from the tag, but not from the `calendar` option.
  const format =
    dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(`${formatLocale}-u-ca-gregory`, options);
  dateFormats.set(cacheKey, format);
  return format.format(dayjs(date).toDate());
}

/** Returns text for a number field, which `parseNumber` reads back. */
export function formatNumberInput(value: number): string {
  return formatNumber(value, { maximumFractionDigits: 2, useGrouping: false });
}

/** Joins short facts into one line. Arabic uses a comma, because a middle dot looks like its zero. */
export function joinDetails(details: readonly string[]): string {
  return details.join(i18next.t('common:detailSeparator'));
}

/** Returns m:ss. */
export function formatClock(totalSeconds: number): string {
  const seconds = Math.floor(totalSeconds);
  return `${formatNumber(Math.floor(seconds / 60))}:${formatNumber(seconds % 60, { minimumIntegerDigits: 2 })}`;
}

export function formatWeight(weightKg: number, unit: WeightUnit, maximumFractionDigits = 2): string {
  const value = formatNumber(convertFromKg(weightKg, unit), { maximumFractionDigits });
  return i18next.t('common:amounts.weight', { value, unit: i18next.t(`common:units.${unit}`) });
}
