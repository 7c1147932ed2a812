import { useEffect, useState } from 'react';

import type { PermissionStatus } from '../../services/permissions';
import { useServices } from '../../services/ServicesContext';
import { useIsForeground } from '../useIsForeground';

interface NotificationPermission {
  /** `granted` until the first read, so that no warning flashes. */
  status: PermissionStatus;
  requestPermission(): Promise<void>;
}

/** Reads the permission when `isNeeded` becomes true, and again on returning to the app. */
export function useNotificationPermission(isNeeded: boolean): NotificationPermission {
  const { push } = useServices();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<PermissionStatus>('granted');

  useEffect(() => {
    if (isNeeded && isForeground) void push.getPermissionStatus().then(setStatus);
  }, [push, isNeeded, isForeground]);

  return { status, requestPermission: () => push.register().then(setStatus) };
}
