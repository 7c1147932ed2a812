import { useTranslation } from 'react-i18next';

import { BackupClient } from '../../api/BackupClient';
import type { Backup } from '../../api/types';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../store/toastStore';
import { useAccountSession } from '../account/useAccountSession';
import { useProGate } from '../pro/useProGate';
import { showRestoreResult } from './showRestoreResult';

interface CloudBackup {
  isPro: boolean;
  createBackup(): void;
  replaceCorruptBackup(): void;
  /** Does not need Pro. */
  restoreBackup(): void;
}

export function useCloudBackup(): CloudBackup {
  const { t } = useTranslation();
  const { isPro, requirePro } = useProGate();
  const backupClient = new BackupClient(useAccountSession(), useServices());

  function confirmBackup(backup: Backup | null): void {
    if (backup) showToast({ message: t('backup:cloud.done') });
  }

  return {
    isPro,
    createBackup: () => requirePro(async () => confirmBackup(await backupClient.createBackup())),
    replaceCorruptBackup: () =>
      requirePro(async () => confirmBackup(await backupClient.replaceCorruptBackup())),
    restoreBackup: async () => {
      const result = await backupClient.restoreBackup();
      if (result) showRestoreResult(result);
    },
  };
}
