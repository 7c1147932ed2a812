import { create } from 'zustand';

import type { TransferProgress } from '../services/accountServices';

interface BackupStatus {
  isRunning: boolean;
  /** Null until the running operation has transferred a byte. */
  progress: TransferProgress | null;
  /** Why the last operation failed, or null. */
  error: unknown;
}

export const useBackupStatusStore = create<BackupStatus>(() => ({
  isRunning: false,
  progress: null,
  error: null,
}));
