import i18next from 'i18next';
import { z } from 'zod';

import type { LayoutDirection } from '../services/languageServices';
import { createPersistedStore } from './persistence/createPersistedStore';
import { getStorage } from './persistence/hydration';
import { useStorageStatusStore } from './persistence/storageStatusStore';
import { showToast } from './toastStore';

const routeNameSchema = z.enum(['Tabs', 'Settings', 'Workout']);
export type RestoredRouteName = z.infer<typeof routeNameSchema>;

/** `routeName` is set from the request for a reload until the launch that follows it. */
const reloadStore = createPersistedStore('reload', z.object({ routeName: routeNameSchema.nullable() }), {
  routeName: null,
});

/** Returns the route to reopen if this launch follows a reload, and otherwise null. */
export function consumeRestoredRoute(): RestoredRouteName | null {
  const { routeName } = reloadStore.getState();
  if (routeName !== null) void reloadStore.saveState({ routeName: null });
  return routeName;
}

/** Gives the layout the active language's direction. Resolves to true if the app is reloading for that. */
export async function applyLayoutDirection(
  layoutDirection: LayoutDirection,
  routeName: RestoredRouteName,
): Promise<boolean> {
  const direction = i18next.dir();
  layoutDirection.setNextDirection(direction);
  if (direction === layoutDirection.currentDirection) return false;

  void reloadStore.saveState({ routeName });
  await getStorage().writeQueue.flushWrites();
  // A reload would discard the writes that are waiting for a retry.
  if (useStorageStatusStore.getState().hasFailedWrite) {
    void reloadStore.saveState({ routeName: null });
    showToast({ message: i18next.t('settings:language.directionPending') });
    return false;
  }
  await layoutDirection.reloadApp();
  return true;
}
