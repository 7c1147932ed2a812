import { useEffect, useRef } from 'react';

import { getExercise } from '../../domain/exercises/catalogue';
import { useServices } from '../../services/ServicesContext';
import type { HeartRateReading } from '../../services/watch';
import type { WorkoutStatus } from '../../services/workoutStatus';
import { useDeviceSettingsStore } from '../../store/deviceSettingsStore';
import { recordHeartRate } from '../../store/heartRateStore';
import { useLiveSetStore } from '../../store/liveSetStore';
import { useWorkoutStore } from '../../store/workoutStore';
import { ignoreDeviceError } from './ignoreDeviceError';

/** A later tap would be felt during the next rep. */
const TAP_TIMEOUT_MS = 1500;
const STATE_TIMEOUT_MS = 30 * 60_000;
const MAX_READING_AGE_MS = 10_000;

/** A link that reconnects delivers the readings that it had buffered. */
function recordCurrentReading({ bpm, measuredAtMs }: HeartRateReading): void {
  const isRunning = useWorkoutStore.getState().workout?.pausedAtMs === null;
  if (isRunning && Date.now() - measuredAtMs <= MAX_READING_AGE_MS) recordHeartRate(bpm);
}

/** Mirrors `status` on the watch and records its heart rate. A null `status` ends the watch's session. */
export function useWatchLink(status: WorkoutStatus | null): void {
  const { watch } = useServices();
  const repCount = useLiveSetStore(({ liveSet }) =>
    liveSet && getExercise(liveSet.exerciseId).mode !== 'hold' ? liveSet.count : 0,
  );
  const lastSent = useRef({ sentAtMs: 0, repCount });
  const isActive = status !== null;

  useEffect(() => {
    const sentAtMs = Math.max(Date.now(), lastSent.current.sentAtMs + 1);
    const hasNewRep = status !== null && repCount > lastSent.current.repCount;
    const shouldTap = hasNewRep && useDeviceSettingsStore.getState().repTaps;
    lastSent.current = { sentAtMs, repCount };
    watch
      .sendState({
        sentAtMs,
        expiresAtMs: sentAtMs + STATE_TIMEOUT_MS,
        tapExpiresAtMs: shouldTap ? sentAtMs + TAP_TIMEOUT_MS : 0,
        status,
      })
      .catch(ignoreDeviceError);
  }, [repCount, status, watch]);

  useEffect(() => {
    if (!isActive) return;
    watch.openApp().catch(ignoreDeviceError);
    return watch.onHeartRate(recordCurrentReading);
  }, [isActive, watch]);
}
