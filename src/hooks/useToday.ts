import { getLocalDate } from '../domain/dates';
import { useClockValue } from './useClockValue';

/** Returns the local date as YYYY-MM-DD, and re-renders when it changes. */
export function useToday(): string {
  return useClockValue(getLocalDate);
}
