import i18next from 'i18next';
import { useEffect, useRef } from 'react';

import { getCurrentSet, type Workout } from '../../domain/workout/workout';
import { formatSpokenSet } from '../../i18n/formatWorkout';
import { navigationRef } from '../../navigation/navigationRef';
import type { ScheduledNotification } from '../../services/push';
import { useServices } from '../../services/ServicesContext';
import { useWorkoutStore } from '../../store/workoutStore';

const NOTIFICATION_ID = 'rest-end';

/** The timer on screen does not depend on the notification. */
function ignoreNotificationError(): void {}

function getRestEndMs(workout: Workout | null): number | null {
  return workout?.phase.name === 'rest' && workout.pausedAtMs === null ? workout.phase.endsAtMs : null;
}

function createNotification(timestampMs: number, nextSetText: string): ScheduledNotification {
  return {
    id: NOTIFICATION_ID,
    title: i18next.t('workout:rest.notificationTitle'),
    body: i18next.t('workout:rest.notificationBody', { set: nextSetText }),
    trigger: { type: 'date', timestampMs },
    channel: { id: NOTIFICATION_ID, name: i18next.t('workout:rest.channelName') },
  };
}

function openPlayer(notificationId: string): void {
  if (notificationId !== NOTIFICATION_ID || !navigationRef.isReady()) return;
  if (navigationRef.getCurrentRoute()?.name !== 'CameraSet') navigationRef.navigate('Workout');
}

/** Keeps exactly one notification scheduled for the end of the running rest. */
export function useRestNotification(): void {
  const { push } = useServices();
  const endsAtMs = useWorkoutStore(({ workout }) => getRestEndMs(workout));
  const nextSet = useWorkoutStore(({ workout }) =>
    workout?.phase.name === 'rest' ? getCurrentSet(workout) : null,
  );
  const lastUpdate = useRef(Promise.resolve());

  useEffect(() => {
    const updateNotification = (): Promise<void> =>
      nextSet && endsAtMs !== null && endsAtMs > Date.now()
        ? push.schedule(createNotification(endsAtMs, formatSpokenSet(nextSet)))
        : push.cancel(NOTIFICATION_ID);
    // In sequence, so that a quickly skipped rest is not scheduled after its cancellation.
    lastUpdate.current = lastUpdate.current.then(updateNotification).catch(ignoreNotificationError);
  }, [endsAtMs, nextSet, push]);

  useEffect(() => push.onMessage(openPlayer), [push]);
}
