import dayjs from 'dayjs';

import type { Schemas } from '../../../src/api/types';
import { getLocalDate } from '../../../src/domain/dates';
import { calculateSum } from '../../../src/domain/math';
import { getWeekDates } from '../../../src/domain/progress/calendar';
import type { FakeUser } from './FakeDatabase';

interface DateRange {
  startDate: string;
  endDate: string;
}

/** The fake runs on the caller's device, so it needs no `date` parameter. */
export function getCurrentRange(period: string | null): DateRange {
  if (period === 'month')
    return { startDate: dayjs().format('YYYY-MM-01'), endDate: dayjs().endOf('month').format('YYYY-MM-DD') };
  const weekDates = getWeekDates(getLocalDate(Date.now()));
  return { startDate: weekDates[0], endDate: weekDates[6] };
}

export function saveTotals(user: FakeUser, totals: Schemas['DailyTotalUpdate'][]): void {
  for (const total of totals) user.totalsByKey.set(`${total.deviceId}/${total.date}`, total);
}

export function sumTotals(user: FakeUser, { startDate, endDate }: DateRange): Schemas['Totals'] {
  const totals = [...user.totalsByKey.values()].filter(({ date }) => date >= startDate && date <= endDate);
  return {
    reps: calculateSum(totals.map(({ reps }) => reps)),
    minutes: calculateSum(totals.map(({ minutes }) => minutes)),
    calories: calculateSum(totals.map(({ calories }) => calories)),
  };
}
