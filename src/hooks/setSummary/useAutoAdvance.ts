import { useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { dispatchWorkoutAction } from '../../store/workoutStore';

const AUTO_ADVANCE_SECONDS = 10;

interface AutoAdvance {
  /** Null once it has been cancelled, or while it is not enabled. */
  remainingSeconds: number | null;
  cancelAutoAdvance(): void;
}

/** Accepts the set in review after a countdown, so that the user need not walk to the phone. */
export function useAutoAdvance(isEnabled: boolean): AutoAdvance {
  const { screenReader } = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(AUTO_ADVANCE_SECONDS);

  // A screen reader's gestures are not touches, so nothing else would cancel the countdown.
  useEffect(() => {
    void screenReader.isEnabled().then((hasScreenReader) => {
      if (hasScreenReader) setRemainingSeconds(null);
    });
  }, [screenReader]);

  useEffect(() => {
    if (!isEnabled || remainingSeconds === null) return;
    const timer = setTimeout(() => {
      if (remainingSeconds > 1) setRemainingSeconds(remainingSeconds - 1);
      else dispatchWorkoutAction({ type: 'accept-set' });
    }, 1000);
    return () => clearTimeout(timer);
  }, [isEnabled, remainingSeconds]);

  return {
    remainingSeconds: isEnabled ? remainingSeconds : null,
    cancelAutoAdvance: () => setRemainingSeconds(null),
  };
}
