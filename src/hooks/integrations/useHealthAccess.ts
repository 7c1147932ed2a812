import { useEffect, useState } from 'react';

import type { HealthAccess, HealthStore } from '../../services/healthStore';
import { useServices } from '../../services/ServicesContext';
import { useIsForeground } from '../useIsForeground';

/** Health Connect rejects every call while its provider is being updated. */
function readAccess(healthStore: HealthStore): Promise<HealthAccess> {
  return healthStore.getAccess().catch(() => 'unavailable');
}

/** Returns the access to the health store, which is read again on returning to the app. */
export function useHealthAccess(): { access: HealthAccess; requestAccess(): Promise<void> } {
  const { healthStore, crashReporter } = useServices();
  const isForeground = useIsForeground();
  const [access, setAccess] = useState<HealthAccess>('unavailable');

  useEffect(() => {
    if (isForeground) void readAccess(healthStore).then(setAccess);
  }, [healthStore, isForeground]);

  async function requestAccess(): Promise<void> {
    await healthStore
      .requestAccess()
      .catch((error: unknown) => crashReporter.reportError(error, 'healthAccess'));
    setAccess(await readAccess(healthStore));
  }

  return { access, requestAccess };
}
