import { z } from 'zod';

import { createHealthWorkout } from '../../domain/integrations/healthWorkout';
import type { Session } from '../../domain/training/session';
import { formatSessionTitle } from '../../i18n/formatSessionTitle';
import type { HealthStore } from '../../services/healthStore';
import { getDeviceId } from '../deviceStore';
import { useHistoryStore, waitForFullHistory } from '../historyStore';
import { createPersistedStore } from '../persistence/createPersistedStore';
import { createTaskQueue } from './createTaskQueue';

const healthExportSchema = z.object({
  isEnabled: z.boolean(),
  hasFailedSave: z.boolean(),
  /** Each exported session's `updatedAt`. Null marks an unfinished save, which may have left an entry. */
  versionsById: z.record(z.string(), z.iso.datetime().nullable()),
});

export const useHealthExportStore = createPersistedStore('healthExport', healthExportSchema, {
  isEnabled: false,
  hasFailedSave: false,
  versionsById: {},
});

const enqueueTask = createTaskQueue();

function saveVersion(sessionId: string, version: string | null): void {
  const { versionsById } = useHealthExportStore.getState();
  void useHealthExportStore.saveState({ versionsById: { ...versionsById, [sessionId]: version } });
}

async function saveEntry(healthStore: HealthStore, session: Session): Promise<void> {
  saveVersion(session.id, null);
  await healthStore.saveWorkout(createHealthWorkout(session, formatSessionTitle(session)));
  saveVersion(session.id, session.updatedAt);
}

async function deleteEntry(healthStore: HealthStore, sessionId: string): Promise<void> {
  await healthStore.deleteWorkout(sessionId);
  const { [sessionId]: deletedVersion, ...versionsById } = useHealthExportStore.getState().versionsById;
  void useHealthExportStore.saveState({ versionsById });
}

async function exportChanges(healthStore: HealthStore): Promise<void> {
  if (!useHealthExportStore.getState().isEnabled || (await healthStore.getAccess()) !== 'granted') return;
  await waitForFullHistory();
  const { sessions, tombstones } = useHistoryStore.getState();
  const { versionsById } = useHealthExportStore.getState();

  // Health Connect can reject the deletion of an entry that the user has removed, so this failure is not shown.
  for (const { id } of tombstones.filter((tombstone) => tombstone.id in versionsById))
    await deleteEntry(healthStore, id).catch(() => undefined);

  // HealthKit syncs between devices, so only the device that recorded a session writes it.
  const changedSessions = sessions.filter(
    ({ id, deviceId, updatedAt }) => deviceId === getDeviceId() && versionsById[id] !== updatedAt,
  );
  let hasFailedSave = false;
  for (const session of changedSessions.reverse()) {
    if (!useHealthExportStore.getState().isEnabled) return;
    try {
      await saveEntry(healthStore, session);
    } catch {
      hasFailedSave = true;
    }
  }
  void useHealthExportStore.saveState({ hasFailedSave });
}

/** Writes new, edited and deleted sessions to `healthStore`, newest first. The next call retries what failed. */
export function exportToHealthStore(healthStore: HealthStore): Promise<void> {
  return enqueueTask(() => exportChanges(healthStore)).catch(() =>
    useHealthExportStore.saveState({ hasFailedSave: true }),
  );
}
