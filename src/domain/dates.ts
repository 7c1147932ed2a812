import dayjs from 'dayjs';

export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** Returns the device's calendar date at `timestampMs` as YYYY-MM-DD. */
export function getLocalDate(timestampMs: number): string {
  return dayjs(timestampMs).format('YYYY-MM-DD');
}

/** Returns an `updatedAt` that is later than `previousUpdatedAt` even if the clock has moved back. */
export function createUpdatedAt(nowMs: number, previousUpdatedAt?: string | null): string {
  return new Date(Math.max(nowMs, previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0)).toISOString();
}
