import { createEraseMarker } from '../../domain/integrations/cloudCopies';
import type { Snapshot } from '../../domain/sync/snapshot';
import { parseSnapshot, serializeSnapshot, SnapshotError } from '../../domain/sync/snapshotFile';
import type { CloudFile, PlatformCloud } from '../../services/platformCloud';
import type { PendingErase, SyncProblem } from './cloudSyncStore';

const DEVICE_FILE_PREFIX = 'device-';
const MARKER_FILE_PREFIX = 'erased-';

export interface CloudCopy {
  name: string;
  /** Null if the file cannot be read. */
  snapshot: Snapshot | null;
  /** Set for a file that will be readable later, and must therefore not be overwritten. */
  problem: SyncProblem | null;
}

export function getDeviceFileName(deviceId: string): string {
  return `${DEVICE_FILE_PREFIX}${deviceId}.json`;
}

/** Returns the devices' files and the erase markers. */
export async function listSnapshotFiles(cloud: PlatformCloud): Promise<CloudFile[]> {
  return (await cloud.listFiles()).filter(({ name }) => name.endsWith('.json'));
}

async function readCloudCopy(cloud: PlatformCloud, { name, modifiedAtMs }: CloudFile): Promise<CloudCopy> {
  if (modifiedAtMs === null) return { name, snapshot: null, problem: 'notDownloaded' };
  try {
    return { name, snapshot: parseSnapshot(await cloud.readFile(name)), problem: null };
  } catch (error) {
    if (!(error instanceof SnapshotError)) throw error;
    // A damaged file is skipped until its own device writes it again.
    return { name, snapshot: null, problem: error.problem === 'newerVersion' ? 'newerVersion' : null };
  }
}

/** Reads in sequence, because Google Sign-In serves one token request at a time. */
export async function readCloudCopies(
  cloud: PlatformCloud,
  files: readonly CloudFile[],
): Promise<CloudCopy[]> {
  const copies: CloudCopy[] = [];
  for (const file of files) copies.push(await readCloudCopy(cloud, file));
  return copies;
}

async function deleteFiles(cloud: PlatformCloud, namePrefix: string): Promise<void> {
  for (const { name } of await listSnapshotFiles(cloud))
    if (name.startsWith(namePrefix)) await cloud.deleteFile(name);
}

export async function eraseCloudFiles(
  cloud: PlatformCloud,
  { deviceId, erasedAt }: PendingErase,
): Promise<void> {
  if (erasedAt === null) return deleteFiles(cloud, getDeviceFileName(deviceId));
  // Deleting first makes room for the marker in a full account.
  await deleteFiles(cloud, DEVICE_FILE_PREFIX);
  await cloud.writeFile(
    `${MARKER_FILE_PREFIX}${deviceId}.json`,
    serializeSnapshot(createEraseMarker(erasedAt)),
  );
}
