import { useClockValue } from '../useClockValue';

type DayPeriod = 'morning' | 'afternoon' | 'evening';

function getDayPeriod(nowMs: number): DayPeriod {
  const hour = new Date(nowMs).getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function useDayPeriod(): DayPeriod {
  return useClockValue(getDayPeriod);
}
