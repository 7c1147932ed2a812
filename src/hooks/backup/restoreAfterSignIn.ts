import { useAccountSessionStore } from '../../api/accountSession';
import { BackupClient } from '../../api/BackupClient';
import type { AccountServices } from '../../services/accountServices';
import { showRestoreResult } from './showRestoreResult';

/** Merges the account's backup, if it has one, so that a new phone needs no visit to Settings. */
export async function restoreAfterSignIn(services: AccountServices): Promise<void> {
  const { session } = useAccountSessionStore.getState();
  const result = session && (await new BackupClient(session, services).restoreBackupIfPresent());
  if (result && result.addedSessionCount > 0) showRestoreResult(result);
}
