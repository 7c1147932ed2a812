import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { syncWithCloud } from '../../store/integrations/cloudSync';
import { useCloudStatusStore, useCloudSyncStore } from '../../store/integrations/cloudSyncStore';
import { subscribeToSnapshot } from '../../store/snapshot';
import { useWorkoutStore } from '../../store/workoutStore';
import { useIsForeground } from '../useIsForeground';

export const SYNC_DEBOUNCE_MS = 2000;
export const DOWNLOAD_POLL_INTERVAL_MS = 10_000;
const POLL_INTERVAL_MS = 120_000;

/** Syncs after each local change, on entering and leaving the app, and at intervals while it is open. */
export function useAutomaticCloudSync(): void {
  const services = useServices();
  const isActive = useCloudSyncStore((state) => state.isEnabled || state.pendingErase !== null);
  const pendingErase = useCloudSyncStore((state) => state.pendingErase);
  const isDownloading = useCloudStatusStore((status) => status.problem === 'notDownloaded');
  const isTraining = useWorkoutStore(({ workout }) => workout !== null && workout.pausedAtMs === null);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isActive) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    void syncWithCloud(services);
    const unsubscribe = subscribeToSnapshot(() => {
      clearTimeout(timer);
      timer = setTimeout(() => void syncWithCloud(services), SYNC_DEBOUNCE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [services, isActive, isForeground, pendingErase]);

  useEffect(() => {
    // Parsing another device's history during a set would delay the rep count.
    if (!isActive || !isForeground || isTraining) return;
    const intervalMs = isDownloading ? DOWNLOAD_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
    const timer = setInterval(() => void syncWithCloud(services), intervalMs);
    return () => clearInterval(timer);
  }, [services, isActive, isForeground, isTraining, isDownloading]);
}
