import { createStore, del, get, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '../src/services/storage';

export function createIndexedDbStorage(databaseName: string): KeyValueStorage {
  const objectStore = createStore(databaseName, 'keyval');
  return {
    getAllKeys: () => keys<string>(objectStore),
    getItem: async (key) => (await get<string>(key, objectStore)) ?? null,
    setItem: (key, value) => set(key, value, objectStore),
    removeItem: (key) => del(key, objectStore),
  };
}
