import i18next from 'i18next';

import type { BadgeProgress } from '../domain/progress/badges';
import type { ChartMetric, SeriesPoint } from '../domain/progress/series';
import type { SetRecord } from '../domain/training/session';
import { convertFromKg, type WeightUnit } from '../domain/training/weight';
import { formatDate, formatNumber, formatWeight } from './format';

export function formatMediumDate(date: string): string {
  return formatDate(date, { year: 'numeric', month: 'short', day: 'numeric' });
}

export function formatWeekdayDate(date: string): string {
  return formatDate(date, { weekday: 'long', month: 'long', day: 'numeric' });
}

/** Returns the day of the month without the suffix that some languages add. */
export function formatDayNumber(date: string): string {
  return formatNumber(Number(date.slice(-2)));
}

export function formatYear(year: string): string {
  return formatNumber(Number(year), { useGrouping: false });
}

/** `month` is YYYY-MM. */
export function formatMonth(month: string): string {
  return formatDate(`${month}-01`, { year: 'numeric', month: 'long' });
}

/** `value` is in kilograms, reps, seconds or score points, according to `metric`. */
export function formatMetricValue(metric: ChartMetric, value: number, unit: WeightUnit): string {
  switch (metric) {
    case 'est1RM':
      return formatWeight(value, unit, 1);
    case 'maxWeight':
      return formatWeight(value, unit);
    case 'volume':
      return formatWeight(value, unit, 0);
    case 'maxReps':
      return i18next.t('common:amounts.reps', { count: value });
    case 'longestHold':
      return i18next.t('common:amounts.seconds', { value });
    case 'formScore':
      return formatNumber(value);
  }
}

export function formatSetRecord({ reps, seconds, weightKg }: SetRecord, unit: WeightUnit): string {
  const amount =
    seconds > 0 ? formatMetricValue('longestHold', seconds, unit) : formatMetricValue('maxReps', reps, unit);
  if (!weightKg) return amount;
  return i18next.t('progress:session.weightedSet', { amount, weight: formatWeight(weightKg, unit) });
}

export function formatBadgeGoal({ metric, target }: BadgeProgress, unit: WeightUnit): string {
  if (metric === 'volumeKg')
    return i18next.t('badges:goals.volumeKg', { weight: formatWeight(target, unit, 0) });
  return i18next.t(`badges:goals.${metric}`, { count: target });
}

/** Returns the date on which the badge was earned, or the progress toward it. */
export function formatBadgeStatus(
  { metric, value, target, earnedDate }: BadgeProgress,
  unit: WeightUnit,
): string {
  if (earnedDate) return i18next.t('badges:earnedOn', { date: formatMediumDate(earnedDate) });
  const scale = metric === 'volumeKg' ? convertFromKg(1, unit) : 1;
  return i18next.t('badges:progress', {
    value: formatNumber(Math.floor(value * scale)),
    target: formatNumber(target * scale),
  });
}

/** Describes a chart for screen readers. `points` is not empty. */
export function formatSeriesSummary(
  points: readonly SeriesPoint[],
  metric: ChartMetric,
  unit: WeightUnit,
): string {
  const lastPoint = points[points.length - 1];
  const values = {
    metric: i18next.t(metric === 'formScore' ? 'common:labels.formScore' : `progress:metrics.${metric}`),
    lastValue: formatMetricValue(metric, lastPoint.value, unit),
    lastDate: formatMediumDate(lastPoint.date),
  };
  if (points.length === 1) return i18next.t('progress:chart.singleSummary', values);
  return i18next.t('progress:chart.summary', {
    ...values,
    firstValue: formatMetricValue(metric, points[0].value, unit),
    firstDate: formatMediumDate(points[0].date),
    bestValue: formatMetricValue(metric, Math.max(...points.map((point) => point.value)), unit),
  });
}
