import { z } from 'zod';

import { endAccountSession } from '../api/accountSession';
import type { Services } from '../services/types';
import { scheduleCloudErase } from './integrations/cloudSync';
import { CLOUD_SYNC_KEY } from './integrations/cloudSyncStore';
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

/**
 * Removes everything that this device holds about the user, for both Delete account and Erase all data.
 * The next launch repeats an interrupted call, so each step must be idempotent.
 */
export async function eraseLocalData(services: Services): Promise<void> {
  void erasureStore.saveState({ isPending: true });
  scheduleCloudErase();
  // Unlike `saveState`, a flush also resolves when storage is full.
  await getStorage().writeQueue.flushWrites();
  await endAccountSession(services);
  try {
    await eraseStores([ERASURE_KEY, CLOUD_SYNC_KEY]);
    services.sharing.deleteSharedFiles();
  } finally {
    // Repeating a failed erasure at the next launch would also erase the workouts recorded until then.
    void erasureStore.saveState({ isPending: false });
    await getStorage().writeQueue.flushWrites();
  }
}
