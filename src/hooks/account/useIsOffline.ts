import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useAccountSessionStore } from '../../api/accountSession';

export function useIsDeviceOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Returns true when the device has no connection or the server does not respond. */
export function useIsOffline(): boolean {
  const isServerReachable = useAccountSessionStore((state) => state.isServerReachable);
  return !useIsDeviceOnline() || !isServerReachable;
}
