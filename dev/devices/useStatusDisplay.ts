import { useEffect, useState } from 'react';

import { formatClock } from '../../src/i18n/format';
import type { WorkoutStatus } from '../../src/services/workoutStatus';

interface StatusDisplay extends Pick<WorkoutStatus, 'progress' | 'rest'> {
  value: string;
}

/** Runs the rest countdown, as the watch and the lock screen do by themselves. */
export function useStatusDisplay({ count, progress, rest }: WorkoutStatus): StatusDisplay {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 250);
    return () => clearInterval(timer);
  }, []);

  if (!rest || nowMs >= rest.endsAtMs) return { value: count, progress };
  const remainingMs = rest.endsAtMs - nowMs;
  return {
    value: formatClock(Math.ceil(remainingMs / 1000)),
    progress: remainingMs / (rest.endsAtMs - rest.startsAtMs),
    rest,
  };
}
