import { mergeSnapshots } from '../sync/mergeSnapshots';
import { EMPTY_SNAPSHOT, type Snapshot } from '../sync/snapshot';

export function createEraseMarker(erasedAt: string | null): Snapshot {
  return { ...EMPTY_SNAPSHOT, erasedAt };
}

/** App Store guideline 5.1.3 forbids storing health data in iCloud. */
export function omitHealthData(snapshot: Snapshot): Snapshot {
  return {
    ...snapshot,
    sessions: snapshot.sessions.map(({ avgHeartRate, ...session }) => session),
    profile: { ...snapshot.profile, weightKg: null },
  };
}

export function findLatestErase(copies: readonly Pick<Snapshot, 'erasedAt'>[]): string | null {
  return copies.map(({ erasedAt }) => createEraseMarker(erasedAt)).reduce(mergeSnapshots, EMPTY_SNAPSHOT)
    .erasedAt;
}

/**
 * Merges the devices' copies into a snapshot that erases nothing. Each copy carries the latest erase that its
 * device has processed. A copy from before `erasedAt` loses its older records. The others are kept whole,
 * because their older records were added afterwards, as by restoring a backup.
 */
export function mergeCloudCopies(copies: readonly Snapshot[], erasedAt: string | null): Snapshot {
  return copies
    .map((copy) => (copy.erasedAt === erasedAt ? copy : mergeSnapshots(copy, createEraseMarker(erasedAt))))
    .map((copy): Snapshot => ({ ...copy, erasedAt: null }))
    .reduce(mergeSnapshots, EMPTY_SNAPSHOT);
}
