import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate } from '../domain/dates';

/** Timers stop in the background, so returning to the app also checks the date. */
function subscribeToDate(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function checkDate(): void {
    onChange();
    clearTimeout(timer);
    timer = setTimeout(checkDate, dayjs().add(1, 'day').startOf('day').diff());
  }
  checkDate();
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the local date as YYYY-MM-DD, and re-renders when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDate, () => getLocalDate(Date.now()));
}
