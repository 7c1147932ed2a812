import {
  createEraseMarker,
  findLatestErase,
  mergeCloudCopies,
  omitHealthData,
} from '../../domain/integrations/cloudCopies';
import { calculateFingerprint, parseTimestamp, type Snapshot } from '../../domain/sync/snapshot';
import { serializeSnapshot } from '../../domain/sync/snapshotFile';
import { CloudError, type CloudFile, type PlatformCloud } from '../../services/platformCloud';
import type { Services } from '../../services/types';
import { getDeviceId } from '../deviceStore';
import { applySnapshot, createSnapshot, restoreSnapshot } from '../snapshot';
import {
  eraseCloudFiles,
  getDeviceFileName,
  listSnapshotFiles,
  readCloudCopies,
  type CloudCopy,
} from './cloudFiles';
import {
  useCloudStatusStore,
  useCloudSyncStore,
  type PendingErase,
  type SyncProblem,
} from './cloudSyncStore';
import { createTaskQueue } from './createTaskQueue';

type CloudServices = Pick<Services, 'platformCloud' | 'crashReporter'>;

const enqueueTask = createTaskQueue();

/** Leaves out the time of this device's own file, which changes with each upload. */
function createSyncFingerprint(files: readonly CloudFile[], ownFileName: string, local: Snapshot): string {
  const otherFiles = files.filter(({ name }) => name !== ownFileName);
  const fileVersions = otherFiles.map(({ name, modifiedAtMs }) => `${name}@${modifiedAtMs}`);
  return [calculateFingerprint(local), ...fileVersions.sort()].join();
}

/** Merges `copies` into the stores, and returns the snapshot that this device's file should hold. */
async function applyCloudCopies(copies: readonly Snapshot[]): Promise<Snapshot> {
  const state = useCloudSyncStore.getState();
  const erasedAt = findLatestErase([state, ...copies]);
  if (state.joinedAt === null) {
    void useCloudSyncStore.saveState({ joinedAt: new Date().toISOString(), erasedAt });
  } else if (erasedAt !== state.erasedAt) {
    if (parseTimestamp(erasedAt) > parseTimestamp(state.joinedAt))
      await applySnapshot(createEraseMarker(erasedAt));
    await useCloudSyncStore.saveState({ erasedAt });
  }
  await restoreSnapshot(mergeCloudCopies(copies, erasedAt));
  return { ...(await createSnapshot()), erasedAt };
}

function needsUpload(ownCopy: CloudCopy | undefined, merged: Snapshot): boolean {
  if (ownCopy?.problem) return false;
  if (!ownCopy?.snapshot) return true;
  const { snapshot } = ownCopy;
  return (
    snapshot.erasedAt !== merged.erasedAt || calculateFingerprint(snapshot) !== calculateFingerprint(merged)
  );
}

/** Returns what kept the sync from completing, or null. */
async function exchangeSnapshots(cloud: PlatformCloud): Promise<SyncProblem | null> {
  const ownFileName = getDeviceFileName(getDeviceId());
  const files = await listSnapshotFiles(cloud);
  let fingerprint = createSyncFingerprint(files, ownFileName, await createSnapshot());
  const hasOwnFile = files.some(({ name }) => name === ownFileName);

  if (!hasOwnFile || fingerprint !== useCloudSyncStore.getState().syncedFingerprint) {
    // This device's own file is merged too, so that it restores a quarantined month instead of losing it.
    const copies = await readCloudCopies(cloud, files);
    // The user can erase all data during the download, which must not bring it back.
    if (!useCloudSyncStore.getState().isEnabled) return null;
    const merged = await applyCloudCopies(copies.flatMap(({ snapshot }) => snapshot ?? []));

    const ownCopy = copies.find(({ name }) => name === ownFileName);
    if (needsUpload(ownCopy, merged)) {
      const upload = cloud.provider === 'iCloud' ? omitHealthData(merged) : merged;
      await cloud.writeFile(ownFileName, serializeSnapshot(upload));
    }
    const skippedCopy = copies.find(({ problem }) => problem !== null);
    if (skippedCopy) return skippedCopy.problem;
    fingerprint = createSyncFingerprint(files, ownFileName, merged);
  }
  if (files.some(({ isOverQuota }) => isOverQuota)) return 'full';
  void useCloudSyncStore.saveState({
    syncedFingerprint: fingerprint,
    lastSyncedAt: new Date().toISOString(),
  });
  return null;
}

/** Another person can sign in while an erase is pending, so only an account with this device's file is erased. */
async function sendPendingErase(cloud: PlatformCloud, pendingErase: PendingErase): Promise<void> {
  if (!pendingErase.isAccountVerified) {
    const files = await listSnapshotFiles(cloud);
    if (!files.some(({ name }) => name === getDeviceFileName(pendingErase.deviceId))) {
      if (useCloudSyncStore.getState().isEnabled) await useCloudSyncStore.saveState({ pendingErase: null });
      return;
    }
    await useCloudSyncStore.saveState({ pendingErase: { ...pendingErase, isAccountVerified: true } });
  }
  await eraseCloudFiles(cloud, pendingErase);
  await useCloudSyncStore.saveState({ pendingErase: null });
}

async function sendPendingChanges(cloud: PlatformCloud): Promise<SyncProblem | null> {
  const { pendingErase } = useCloudSyncStore.getState();
  if (pendingErase) await sendPendingErase(cloud, pendingErase);
  return useCloudSyncStore.getState().isEnabled ? exchangeSnapshots(cloud) : null;
}

/** Runs `performSync` after any running sync, and shows its outcome in `useCloudStatusStore`. */
function enqueueSync(
  { crashReporter }: CloudServices,
  performSync: () => Promise<SyncProblem | null>,
): Promise<void> {
  return enqueueTask(async () => {
    useCloudStatusStore.setState({ isSyncing: true });
    const problem = await performSync().catch((error: unknown): SyncProblem => {
      if (error instanceof CloudError) return error.problem;
      crashReporter.reportError(error, 'cloudSync');
      return 'unreachable';
    });
    useCloudStatusStore.setState({ isSyncing: false, problem });
  });
}

/** Completes a pending erase, then syncs if sync is on. It never rejects. */
export function syncWithCloud(services: CloudServices): Promise<void> {
  return enqueueSync(services, () => sendPendingChanges(services.platformCloud));
}

/** Switches sync on, signs in and syncs. Call it only at the user's request. */
export function enableCloudSync(services: CloudServices): Promise<void> {
  useCloudStatusStore.setState({ problem: null });
  void useCloudSyncStore.saveState({ isEnabled: true });
  return enqueueSync(services, async () => {
    await services.platformCloud.signIn();
    return sendPendingChanges(services.platformCloud);
  });
}

export function disableCloudSync(): void {
  void useCloudSyncStore.saveState({ isEnabled: false });
}

function planCloudErase(): PendingErase | null {
  const { isEnabled, joinedAt, pendingErase } = useCloudSyncStore.getState();
  if (!isEnabled && joinedAt === null) return pendingErase;
  // Nothing is uploaded while an erase is pending, so the cloud knows only that erase's `deviceId`.
  const erase = pendingErase ?? { deviceId: getDeviceId(), erasedAt: null, isAccountVerified: false };
  return isEnabled ? { ...erase, erasedAt: new Date().toISOString() } : erase;
}

/** Stops sync, and leaves the cloud copy to be erased as soon as the cloud is reachable. */
export function scheduleCloudErase(): void {
  void useCloudSyncStore.saveState({
    ...useCloudSyncStore.getInitialState(),
    pendingErase: planCloudErase(),
  });
}
