import { z } from 'zod';

import { endAccountSession } from '../api/accountSession';
import type { Services } from '../services/types';
import { eraseWithCloudCopy } from './integrations/cloudSync';
import { createPersistedStore } from './persistence/createPersistedStore';
import { eraseStores, getStorage } from './persistence/hydration';

const ERASURE_KEY = 'erasure';

const erasureStore = createPersistedStore(ERASURE_KEY, z.object({ isPending: z.boolean() }), {
  isPending: false,
});

/** Returns true at launch if the previous process was killed during `eraseLocalData`. */
export function isErasurePending(): boolean {
  return erasureStore.getState().isPending;
}

/** `eraseStores` removes keys in no particular order, and `ERASURE_KEY` must outlast the others. */
async function removeUserValues({ storage }: Services): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key !== ERASURE_KEY);
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

/**
 * Removes everything that this device holds about the user, for both Delete account and Erase all data.
 * The next launch repeats an interrupted call, so each step must be idempotent.
 */
export async function eraseLocalData(services: Services): Promise<void> {
  void erasureStore.saveState({ isPending: true });
  // Unlike `saveState`, a flush also resolves when storage is full.
  await getStorage().writeQueue.flushWrites();
  await endAccountSession(services);
  await eraseWithCloudCopy(async () => {
    await removeUserValues(services);
    await eraseStores();
  });
}
