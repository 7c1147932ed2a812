import type { KeyValueStorage } from '../../services/storage';
import { useStorageStatusStore } from './storageStatusStore';
import { VersionedStorage } from './VersionedStorage';

/** Replaces a store's whole state with what `storage` holds. */
type StoreLoader = (storage: VersionedStorage) => Promise<void>;

const loadersByName = new Map<string, StoreLoader>();
let activeStorage: VersionedStorage | null = null;

/** Call at module scope. A module that is evaluated after launch, as by Fast Refresh, loads at once. */
export function registerStoreLoader(name: string, loadStore: StoreLoader): void {
  loadersByName.set(name, loadStore);
  if (activeStorage) void loadStore(activeStorage);
}

export function getStorage(): VersionedStorage {
  if (!activeStorage) throw new Error('getStorage must be called after hydrateStores');
  return activeStorage;
}

async function loadAllStores(): Promise<void> {
  useStorageStatusStore.setState(useStorageStatusStore.getInitialState());
  await Promise.all([...loadersByName.values()].map((loadStore) => loadStore(getStorage())));
}

export function hydrateStores(storage: KeyValueStorage): Promise<void> {
  activeStorage?.writeQueue.cancelWrites();
  activeStorage = new VersionedStorage(storage);
  return loadAllStores();
}

/** Empties storage and returns every store to its initial state, except for `keptKeys`. */
export async function eraseStores(keptKeys: readonly string[] = []): Promise<void> {
  await getStorage().eraseAllValues(keptKeys);
  // A write to a kept key that failed on full storage has room now.
  await getStorage().writeQueue.flushWrites();
  await loadAllStores();
}
