import i18next from 'i18next';

import type { Challenge, Metric, Schemas } from '../api/types';
import { formatDate, formatNumber } from './format';

export function formatAmount(value: number, metric: Metric): string {
  return metric === 'reps'
    ? i18next.t('common:amounts.reps', { count: value })
    : i18next.t(`common:amounts.${metric}`, { value });
}

/** Lines can break between the amounts, but not inside one. */
export function formatTotals(totals: Schemas['Totals']): string {
  const formatTotal = (metric: Metric): string =>
    formatAmount(totals[metric], metric).replaceAll(' ', '\u00a0');
  return i18next.t('social:friends.totals', {
    reps: formatTotal('reps'),
    minutes: formatTotal('minutes'),
    calories: formatTotal('calories'),
  });
}

export function formatChallengeTitle({ period, metric }: Challenge): string {
  return i18next.t(`social:challenges.titles.${period}.${metric}`);
}

export function formatMonthAndDay(date: string): string {
  return formatDate(date, { month: 'short', day: 'numeric' });
}

export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1024
    ? i18next.t('backup:size.kilobytes', { value: formatNumber(kilobytes) })
    : i18next.t('backup:size.megabytes', {
        value: formatNumber(kilobytes / 1024, { maximumFractionDigits: 1 }),
      });
}
