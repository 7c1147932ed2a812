import { useEffect } from 'react';

import { BackupClient } from '../../api/BackupClient';
import { useServices } from '../../services/ServicesContext';
import { selectIsHistoryOwner, useAccountStore } from '../../store/accountStore';
import { useBackupStatusStore } from '../../store/backupStatusStore';
import { useProStatusStore } from '../../store/entitlementStore';
import { subscribeToSnapshot } from '../../store/snapshot';
import { useAccountSession } from '../account/useAccountSession';
import { useIsOffline } from '../account/useIsOffline';
import { useIsForeground } from '../useIsForeground';

const BACKUP_DEBOUNCE_MS = 3000;

/** Backs up a Pro user's data after each change, and on returning to the app or the network. */
export function useAutomaticBackup(): void {
  const services = useServices();
  const session = useAccountSession();
  const isPro = useProStatusStore((status) => status.isPro);
  const isHistoryOwner = useAccountStore(selectIsHistoryOwner);
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const isEnabled = isPro && isHistoryOwner && isForeground && !isOffline;

  useEffect(() => {
    if (!isEnabled) return;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleBackup(): void {
      clearTimeout(timer);
      timer = setTimeout(() => {
        if (useBackupStatusStore.getState().isRunning) scheduleBackup();
        else void new BackupClient(session, services).createBackupIfChanged();
      }, BACKUP_DEBOUNCE_MS);
    }

    scheduleBackup();
    const unsubscribe = subscribeToSnapshot(scheduleBackup);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [isEnabled, session, services]);
}
