import { useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useReminderStore } from '../../store/integrations/reminders';
import { useIsForeground } from '../useIsForeground';

/** Returns true while reminders are on but notifications are not permitted. Returning to the app checks again. */
export function useAreRemindersBlocked(): boolean {
  const { push } = useServices();
  const isEnabled = useReminderStore((state) => state.isEnabled);
  const isForeground = useIsForeground();
  const [isPermitted, setIsPermitted] = useState(true);

  useEffect(() => {
    if (isEnabled && isForeground)
      void push.getPermissionStatus().then((status) => setIsPermitted(status === 'granted'));
  }, [push, isEnabled, isForeground]);

  return isEnabled && !isPermitted;
}
