import { getCalendars } from 'expo-localization';
import i18next from 'i18next';

import { convertTimeToDate } from '../domain/integrations/reminders';
import { addDays, DAYS_PER_WEEK } from '../domain/progress/calendar';
import { formatDate } from './format';

const REFERENCE_MONDAY = '2024-01-01';

/** `time` is HH:mm. The result follows the device's 12- or 24-hour setting, or else its locale. */
export function formatTimeOfDay(time: string): string {
  const [{ uses24hourClock }] = getCalendars();
  const deviceHourCycle = uses24hourClock ? 'h23' : 'h12';
  const hourCycle = uses24hourClock === null ? undefined : deviceHourCycle;
  return formatDate(convertTimeToDate(time).getTime(), { hour: 'numeric', minute: '2-digit', hourCycle });
}

/** `weekdayIndex` is 0 for Monday. */
export function formatWeekday(weekdayIndex: number, width: 'short' | 'long'): string {
  return formatDate(addDays(REFERENCE_MONDAY, weekdayIndex), { weekday: width });
}

export function formatWeekdays(weekdayIndexes: readonly number[]): string {
  if (weekdayIndexes.length === DAYS_PER_WEEK) return i18next.t('integrations:reminders.everyDay');
  if (weekdayIndexes.length === 0) return i18next.t('integrations:reminders.noDays');
  const names = weekdayIndexes.map((weekdayIndex) => formatWeekday(weekdayIndex, 'short'));
  return names.join(i18next.t('integrations:reminders.daySeparator'));
}
