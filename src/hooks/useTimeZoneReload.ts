import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';

import { navigationRef } from '../navigation/navigationRef';
import { useServices } from '../services/ServicesContext';
import { getStorage } from '../store/persistence/hydration';
import { useStorageStatusStore } from '../store/persistence/storageStatusStore';
import { useIsForeground } from './useIsForeground';

/** Read while the bundle loads, because an Android widget can start the runtime long before the first render. */
const RUNTIME_TIME_ZONE = getCalendars()[0].timeZone;

/**
 * Hermes caches the UTC offset until its runtime is replaced, so `Date` ignores a new time zone. This reloads the
 * app once no screen is open above the tabs, which spares a running workout and typed input.
 */
export function useTimeZoneReload(): void {
  const { layoutDirection } = useServices();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground || getCalendars()[0].timeZone === RUNTIME_TIME_ZONE) return;

    async function reloadIfIdle(): Promise<void> {
      await getStorage().writeQueue.flushWrites();
      const isOnTabs = navigationRef.isReady() && navigationRef.getRootState()?.routes.length === 1;
      if (isOnTabs && !useStorageStatusStore.getState().hasFailedWrite) await layoutDirection.reloadApp();
    }
    void reloadIfIdle();
    return navigationRef.addListener('state', () => void reloadIfIdle());
  }, [isForeground, layoutDirection]);
}
