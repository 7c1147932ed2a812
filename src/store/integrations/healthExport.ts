import { z } from 'zod';

import { createHealthFingerprint, createHealthWorkout } from '../../domain/integrations/healthWorkout';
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
  /** Each exported session's fingerprint. Null marks an unfinished save, which may have left an entry. */
  fingerprintsById: z.record(z.string(), z.string().nullable()),
});

export const useHealthExportStore = createPersistedStore('healthExport', healthExportSchema, {
  isEnabled: false,
  hasFailedSave: false,
  fingerprintsById: {},
});

const enqueueTask = createTaskQueue();

function saveFingerprint(sessionId: string, fingerprint: string | null): void {
  const { fingerprintsById } = useHealthExportStore.getState();
  void useHealthExportStore.saveState({
    fingerprintsById: { ...fingerprintsById, [sessionId]: fingerprint },
  });
}

async function saveEntry(healthStore: HealthStore, session: Session): Promise<void> {
  saveFingerprint(session.id, null);
  await healthStore.saveWorkout(createHealthWorkout(session, formatSessionTitle(session)));
  saveFingerprint(session.id, createHealthFingerprint(session));
}

async function deleteEntry(healthStore: HealthStore, sessionId: string): Promise<void> {
  await healthStore.deleteWorkout(sessionId);
  const { [sessionId]: deletedFingerprint, ...fingerprintsById } =
    useHealthExportStore.getState().fingerprintsById;
  void useHealthExportStore.saveState({ fingerprintsById });
}

async function exportChanges(healthStore: HealthStore): Promise<void> {
  if (!useHealthExportStore.getState().isEnabled || (await healthStore.getAccess()) !== 'granted') return;
  await waitForFullHistory();
  const { sessions, tombstones } = useHistoryStore.getState();
  const { fingerprintsById } = useHealthExportStore.getState();

  // Health Connect can reject the deletion of an entry that the user has removed, so this failure is not shown.
  for (const { id } of tombstones.filter((tombstone) => tombstone.id in fingerprintsById))
    await deleteEntry(healthStore, id).catch(() => undefined);

  // HealthKit syncs between devices, so only the device that recorded a session writes it.
  const changedSessions = sessions.filter(
    (session) =>
      session.deviceId === getDeviceId() && fingerprintsById[session.id] !== createHealthFingerprint(session),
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
