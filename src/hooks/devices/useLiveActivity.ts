import { useEffect, useRef } from 'react';

import { useServices } from '../../services/ServicesContext';
import type { WorkoutStatus } from '../../services/workoutStatus';
import { ignoreDeviceError } from './ignoreDeviceError';

/** Mirrors `status` on the lock screen. It is null at launch, which clears a leftover activity. */
export function useLiveActivity(status: WorkoutStatus | null): void {
  const { liveActivity } = useServices();
  const lastUpdate = useRef(Promise.resolve());

  useEffect(() => {
    // In sequence, so that an update cannot restart an activity that has ended.
    lastUpdate.current = lastUpdate.current
      .then(() => (status ? liveActivity.showStatus(status) : liveActivity.endActivity()))
      .catch(ignoreDeviceError);
  }, [liveActivity, status]);
}
