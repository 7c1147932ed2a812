/** Arithmetic on YYYY-MM-DD dates. It runs in UTC, where no day is shortened by daylight saving time. */
import { MS_PER_DAY } from '../dates';

export const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

/** Returns the number of days from 1970-01-01 to `date`. */
export function convertToEpochDay(date: string): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function convertFromEpochDay(epochDay: number): string {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return convertFromEpochDay(convertToEpochDay(date) + dayCount);
}

/** Returns every date from `fromDate` to `toDate`, both included. */
export function createDateRange(fromDate: string, toDate: string): string[] {
  const length = convertToEpochDay(toDate) - convertToEpochDay(fromDate) + 1;
  return Array.from({ length }, (_, index) => addDays(fromDate, index));
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + 6) % DAYS_PER_WEEK;
}

/** Returns the week that contains `date`. By default it starts on Monday, as the server's weeks do. */
export function getWeekDates(date: string, firstWeekdayIndex = 0): string[] {
  const elapsedDayCount = (getWeekdayIndex(date) - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const firstDate = addDays(date, -elapsedDayCount);
  return createDateRange(firstDate, addDays(firstDate, DAYS_PER_WEEK - 1));
}

/** Returns YYYY-MM. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

/** Returns YYYY. */
export function getYear(date: string): string {
  return date.slice(0, 4);
}

/** Returns each YYYY-MM of `year`. */
export function listMonths(year: string): string[] {
  return Array.from(
    { length: MONTHS_PER_YEAR },
    (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`,
  );
}
