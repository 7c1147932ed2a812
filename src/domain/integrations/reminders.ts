import dayjs from 'dayjs';
import { z } from 'zod';

import { addDays, DAYS_PER_WEEK, getWeekdayIndex } from '../progress/calendar';

/** iOS keeps 64 pending notifications. These limits allow 5 × (6 + 4) = 50. */
export const MAX_REMINDER_TIME_COUNT = 5;
const REPLACEMENT_WEEK_COUNT = 4;

/** A date on which no time zone changes its clocks. */
const REFERENCE_DATE = '2024-01-15';

export const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

export const reminderScheduleSchema = z.object({
  /** Local times as HH:mm, earliest first. */
  times: z.array(z.iso.time({ precision: -1 })).max(MAX_REMINDER_TIME_COUNT),
  /** 0 is Monday. */
  weekdayIndexes: z.array(
    z
      .int()
      .min(0)
      .max(DAYS_PER_WEEK - 1),
  ),
});

type ReminderSchedule = z.infer<typeof reminderScheduleSchema>;

/** Both are wall-clock times, which the system resolves in the time zone that the device is in. */
export type ReminderTrigger =
  | { type: 'weekly'; weekdayIndex: number; hour: number; minute: number }
  | { type: 'localDate'; date: string; hour: number; minute: number };

/** Returns a Date whose local time of day is `time`, for pickers and formatters. */
export function convertTimeToDate(time: string): Date {
  return dayjs(`${REFERENCE_DATE}T${time}`).toDate();
}

/** Returns `times` with `newTime` in place of `oldTime`, sorted and without duplicates. */
export function replaceTime(times: readonly string[], oldTime: string | null, newTime: string): string[] {
  return [...new Set([...times.filter((time) => time !== oldTime), newTime])].sort();
}

/**
 * Returns triggers that follow `schedule` without the app being opened. A weekly trigger cannot skip one
 * occurrence, so the weekday of `skippedDate` gets single dates in the following weeks instead.
 */
export function listReminderTriggers(
  schedule: ReminderSchedule,
  skippedDate: string | null,
): ReminderTrigger[] {
  return schedule.times.flatMap((time) => {
    const [hour, minute] = time.split(':').map(Number);
    return schedule.weekdayIndexes.flatMap((weekdayIndex): ReminderTrigger[] => {
      if (skippedDate === null || getWeekdayIndex(skippedDate) !== weekdayIndex)
        return [{ type: 'weekly', weekdayIndex, hour, minute }];
      return Array.from({ length: REPLACEMENT_WEEK_COUNT }, (_, weekIndex) => ({
        type: 'localDate',
        date: addDays(skippedDate, (weekIndex + 1) * DAYS_PER_WEEK),
        hour,
        minute,
      }));
    });
  });
}
