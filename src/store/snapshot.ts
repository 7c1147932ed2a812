import { mergeSnapshots } from '../domain/sync/mergeSnapshots';
import { calculateFingerprint, type Snapshot } from '../domain/sync/snapshot';
import { useEnrollmentStore } from './enrollmentStore';
import { applyHistoryChanges, useHistoryStore, waitForFullHistory } from './historyStore';
import { waitForWriteOrFailure } from './persistence/storageStatusStore';
import { useProfileStore } from './profileStore';
import { useRoutineStore } from './routineStore';

export interface RestoreResult {
  addedSessionCount: number;
}

function readStores(): Snapshot {
  const history = useHistoryStore.getState();
  const { routines, tombstones: routineTombstones } = useRoutineStore.getState();
  const program = useEnrollmentStore.getState();
  const { weightKg, units, updatedAt } = useProfileStore.getState();
  return {
    sessions: history.sessions,
    sessionTombstones: history.tombstones,
    routines,
    routineTombstones,
    program: { enrollment: program.enrollment, updatedAt: program.updatedAt },
    profile: { weightKg, units, updatedAt },
    erasedAt: null,
  };
}

export async function createSnapshot(): Promise<Snapshot> {
  await waitForFullHistory();
  return readStores();
}

function subtractItems<Item>(items: readonly Item[], excludedItems: readonly Item[]): Item[] {
  const excludedSet = new Set(excludedItems);
  return items.filter((item) => !excludedSet.has(item));
}

function listIds(...collections: { id: string }[][]): string[] {
  return collections.flat().map(({ id }) => id);
}

/** It is synchronous, so that a concurrent edit cannot be lost. `write` resolves when the result is stored. */
function mergeIntoStores(snapshot: Snapshot): { result: RestoreResult; write: Promise<unknown> } {
  const local = readStores();
  const merged = mergeSnapshots(local, snapshot);
  const changedHistory = {
    sessions: subtractItems(merged.sessions, local.sessions),
    tombstones: subtractItems(merged.sessionTombstones, local.sessionTombstones),
  };
  const erasedIds = subtractItems(
    listIds(local.sessions, local.sessionTombstones),
    listIds(merged.sessions, merged.sessionTombstones),
  );
  const write = Promise.all([
    applyHistoryChanges(changedHistory, erasedIds),
    useRoutineStore.saveState({ routines: merged.routines, tombstones: merged.routineTombstones }),
    useEnrollmentStore.saveState(merged.program),
    useProfileStore.saveState(merged.profile),
  ]);
  const addedSessionCount = subtractItems(listIds(merged.sessions), listIds(local.sessions)).length;
  return { result: { addedSessionCount }, write };
}

/** Merges `snapshot` into the stores, and resolves when the result is stored. */
export async function applySnapshot(snapshot: Snapshot): Promise<void> {
  await waitForFullHistory();
  await mergeIntoStores(snapshot).write;
}

/**
 * Merges a backup, a cloud copy or an imported file. Its `erasedAt` is ignored, because a restore never erases.
 * It also resolves when storage is full, so that the upload that follows it still runs.
 */
export async function restoreSnapshot(snapshot: Snapshot): Promise<RestoreResult> {
  await waitForFullHistory();
  const { result, write } = mergeIntoStores({ ...snapshot, erasedAt: null });
  await waitForWriteOrFailure(write);
  return result;
}

/**
 * Calls `onChange` when a record changes, and returns a function that unsubscribes.
 * A merge that changes no record is not reported, because a failing sync would otherwise trigger itself.
 */
export function subscribeToSnapshot(onChange: () => void): () => void {
  let fingerprint = calculateFingerprint(readStores());
  function checkFingerprint(): void {
    const previousFingerprint = fingerprint;
    fingerprint = calculateFingerprint(readStores());
    if (fingerprint !== previousFingerprint) onChange();
  }
  const unsubscribers = [useHistoryStore, useRoutineStore, useEnrollmentStore, useProfileStore].map((store) =>
    store.subscribe(checkFingerprint),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
