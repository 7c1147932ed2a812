import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useHistoryStore } from '../../store/historyStore';
import { exportToHealthStore, useHealthExportStore } from '../../store/integrations/healthExport';
import { useIsForeground } from '../useIsForeground';

/** Exports after each change to history, and on returning to the app, where access may have been granted. */
export function useHealthExport(): void {
  const { healthStore } = useServices();
  const isEnabled = useHealthExportStore((state) => state.isEnabled);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isEnabled || !isForeground) return;
    void exportToHealthStore(healthStore);
    return useHistoryStore.subscribe(() => void exportToHealthStore(healthStore));
  }, [healthStore, isEnabled, isForeground]);
}
