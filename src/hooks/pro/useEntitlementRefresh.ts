import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { refreshEntitlement, updateProStatus, useProStatusStore } from '../../store/entitlementStore';
import { useIsForeground } from '../useIsForeground';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

/** Keeps the Pro status current with the store and the clock. */
export function useEntitlementRefresh(): void {
  const { billing } = useServices();
  const isForeground = useIsForeground();
  const hasEntitlement = useProStatusStore((status) => status.entitlement !== null);

  useEffect(() => billing.addChangeListener(() => void refreshEntitlement(billing)), [billing]);

  // `hasEntitlement` repeats the query when the cached entitlement expires or local data is erased.
  useEffect(() => {
    if (isForeground) void refreshEntitlement(billing);
  }, [billing, isForeground, hasEntitlement]);

  useEffect(() => {
    if (!isForeground) return;
    updateProStatus();
    const timer = setInterval(updateProStatus, EXPIRY_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground]);
}
