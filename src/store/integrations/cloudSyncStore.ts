import { z } from 'zod';
import { create } from 'zustand';

import type { CloudProblem } from '../../services/platformCloud';
import { createPersistedStore } from '../persistence/createPersistedStore';

const pendingEraseSchema = z.object({
  /** The id that this device had before its data was erased. */
  deviceId: z.string(),
  /** Null if sync was off. Only this device's file is deleted then, and other devices keep their data. */
  erasedAt: z.iso.datetime().nullable(),
  /** True once the cloud has listed the file of `deviceId`, which the erase then deletes. */
  isAccountVerified: z.boolean(),
});

export type PendingErase = z.infer<typeof pendingEraseSchema>;

const cloudSyncSchema = z.object({
  isEnabled: z.boolean(),
  /** When this device first reached the cloud. An erase from before then does not apply to this device's data. */
  joinedAt: z.iso.datetime().nullable(),
  /** The latest erase that this device has processed. */
  erasedAt: z.iso.datetime().nullable(),
  lastSyncedAt: z.iso.datetime().nullable(),
  /** Identifies the cloud files and the local data at the last complete sync. */
  syncedFingerprint: z.string().nullable(),
  /** An erase that has not reached the cloud yet. */
  pendingErase: pendingEraseSchema.nullable(),
});

export const CLOUD_SYNC_KEY = 'cloudSync';

export const useCloudSyncStore = createPersistedStore(CLOUD_SYNC_KEY, cloudSyncSchema, {
  isEnabled: false,
  joinedAt: null,
  erasedAt: null,
  lastSyncedAt: null,
  syncedFingerprint: null,
  pendingErase: null,
});

export type SyncProblem = CloudProblem | 'notDownloaded' | 'newerVersion';

export const useCloudStatusStore = create<{ isSyncing: boolean; problem: SyncProblem | null }>(() => ({
  isSyncing: false,
  problem: null,
}));
