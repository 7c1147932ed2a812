import { z } from 'zod';

import { sharedTotalSchema } from '../domain/social/sharedTotals';
import { createPersistedStore } from './persistence/createPersistedStore';

const accountSchema = z.object({
  /** The signed-in account. Its token is in secure storage. */
  userId: z.string().nullable(),
  uploadedTotals: z.array(sharedTotalSchema),
  /** The server's revision and this device's snapshot fingerprint after the last successful backup. */
  lastBackup: z.object({ revision: z.int(), fingerprint: z.string() }).nullable(),
  /** The local date of the last cheer sent to each friend. */
  cheerDatesByUserId: z.record(z.string(), z.iso.date()),
  /** A request to delete the account was sent, and its answer has not arrived. */
  hasUnconfirmedDeletion: z.boolean(),
  /** The only account that this device's history is sent to. It is kept after signing out. */
  historyOwnerId: z.string().nullable(),
});

export const SIGNED_OUT_STATE = {
  userId: null,
  uploadedTotals: [],
  lastBackup: null,
  cheerDatesByUserId: {},
  hasUnconfirmedDeletion: false,
};

export const useAccountStore = createPersistedStore('account', accountSchema, {
  ...SIGNED_OUT_STATE,
  historyOwnerId: null,
});

export function selectIsHistoryOwner({ userId, historyOwnerId }: z.infer<typeof accountSchema>): boolean {
  return userId !== null && userId === historyOwnerId;
}

/** Allows this device's history to be sent to the signed-in account. */
export function assignHistoryToAccount(): void {
  void useAccountStore.saveState({ historyOwnerId: useAccountStore.getState().userId });
}
