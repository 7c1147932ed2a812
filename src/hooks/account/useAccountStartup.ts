import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAccountSessionStore } from '../../api/accountSession';
import { restoreSignIn } from '../../api/authentication';
import { useServices } from '../../services/ServicesContext';
import { useAccountStore } from '../../store/accountStore';
import { eraseLocalData, isErasurePending } from '../../store/eraseLocalData';
import { useIsForeground } from '../useIsForeground';

/** Connects TanStack Query to the device's state. Returns true once the stored sign-in has been read. */
export function useAccountStartup(): boolean {
  const services = useServices();
  const isForeground = useIsForeground();
  const [isReady, setIsReady] = useState(useAccountStore.getState().userId === null && !isErasurePending());

  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  useEffect(
    () => services.network.subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline)),
    [services],
  );
  useEffect(() => {
    const startup = isErasurePending() ? eraseLocalData(services) : restoreSignIn(services);
    startup
      .catch((error: unknown) => services.crashReporter.reportError(error, 'accountStartup'))
      .finally(() => setIsReady(true));
    return () => useAccountSessionStore.getState().session?.closeSession();
  }, [services]);

  return isReady;
}
