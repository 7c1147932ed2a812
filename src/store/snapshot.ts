import { mergeSnapshots } from '../domain/sync/mergeSnapshots';
import type { Snapshot } from '../domain/sync/snapshot';
import { useEnrollmentStore } from './enrollmentStore';
import { applyHistoryChanges, useHistoryStore, waitForFullHistory } from './historyStore';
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

/** Merges `snapshot` into the stores, and resolves when the result is stored. */
export async function applySnapshot(snapshot: Snapshot): Promise<RestoreResult> {
  await waitForFullHistory();
  // There is no `await` between reading and updating the stores, so a concurrent edit cannot be lost.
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
  await Promise.all([
    applyHistoryChanges(changedHistory, erasedIds),
    useRoutineStore.saveState({ routines: merged.routines, tombstones: merged.routineTombstones }),
    useEnrollmentStore.saveState(merged.program),
    useProfileStore.saveState(merged.profile),
  ]);
  return { addedSessionCount: subtractItems(listIds(merged.sessions), listIds(local.sessions)).length };
}

/** Applies a backup or an imported file. Its `erasedAt` is ignored, because a restore never erases. */
export function restoreSnapshot(snapshot: Snapshot): Promise<RestoreResult> {
  return applySnapshot({ ...snapshot, erasedAt: null });
}

/** Calls `onChange` when a store in the snapshot changes. Returns a function that unsubscribes. */
export function subscribeToSnapshot(onChange: () => void): () => void {
  const unsubscribers = [useHistoryStore, useRoutineStore, useEnrollmentStore, useProfileStore].map((store) =>
    store.subscribe(() => onChange()),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
