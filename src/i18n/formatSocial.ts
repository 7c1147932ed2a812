import i18next from 'i18next';

import type { Challenge, Metric, Schemas } from '../api/types';
import { createDateRange } from '../domain/progress/calendar';
import { isChallengeCompleted } from '../domain/social/challenges';
import { formatDate } from './format';

const NO_BREAK_SPACE = '\u00a0';

export function formatAmount(value: number, metric: Metric): string {
  return metric === 'reps'
    ? i18next.t('common:amounts.reps', { count: value })
    : i18next.t(`common:amounts.${metric}`, { value });
}

/** Lines can break between the amounts, but not inside one. */
export function formatTotals(totals: Schemas['Totals']): string {
  const formatTotal = (metric: Metric): string =>
    formatAmount(totals[metric], metric).replaceAll(' ', NO_BREAK_SPACE);
  return i18next.t('social:friends.totals', {
    reps: formatTotal('reps'),
    minutes: formatTotal('minutes'),
    calories: formatTotal('calories'),
  });
}

export function formatChallengeTitle({ period, metric }: Challenge): string {
  return i18next.t(`social:challenges.titles.${period}.${metric}`);
}

export function formatChallengeStatus(challenge: Challenge, today: string): string {
  if (isChallengeCompleted(challenge)) return i18next.t('social:challenges.completed');
  const count = createDateRange(today, challenge.endDate).length;
  return count > 0
    ? i18next.t('social:challenges.daysLeft', { count })
    : i18next.t('social:challenges.ended');
}

export function formatMonthAndDay(date: string): string {
  return formatDate(date, { month: 'short', day: 'numeric' }).replaceAll(' ', NO_BREAK_SPACE);
}
