import { calculateFingerprint, type Snapshot } from '../domain/sync/snapshot';
import {
  MAX_SNAPSHOT_BYTES,
  parseSnapshot,
  serializeSnapshot,
  SnapshotError,
} from '../domain/sync/snapshotFile';
import type { AccountServices } from '../services/accountServices';
import { useAccountStore } from '../store/accountStore';
import { useBackupStatusStore } from '../store/backupStatusStore';
import { createSnapshot, restoreSnapshot, type RestoreResult } from '../store/snapshot';
import type { AccountSession } from './accountSession';
import { createApiClient, readBody, type ApiClient } from './client';
import { ApiError, hasErrorCode } from './errors';
import type { Backup, Schemas } from './types';

export const BACKUP_STATUS_QUERY_KEY = ['backupStatus'];

const MAX_ATTEMPT_COUNT = 4;

/** Backs up to one account and restores from it. Progress and failures go to `useBackupStatusStore`. */
export class BackupClient {
  private readonly transferApi: ApiClient;

  constructor(
    private readonly session: AccountSession,
    private readonly services: Pick<AccountServices, 'calculateSha256'>,
  ) {
    this.transferApi = createApiClient({
      ...session.apiOptions,
      onProgress: (progress) => useBackupStatusStore.setState({ progress }),
    });
  }

  /** Resolves to the current backup, or to null after a failure. */
  createBackup(): Promise<Backup | null> {
    return this.runOperation(() => this.mergeAndUpload());
  }

  /** Backs up if this device or the server's backup has changed since the last backup. */
  async createBackupIfChanged(): Promise<void> {
    await this.runOperation(async () => {
      const { lastBackup } = useAccountStore.getState();
      const isUnchanged =
        lastBackup?.fingerprint === calculateFingerprint(await createSnapshot()) &&
        lastBackup.revision === (await this.fetchStatus()).current?.revision;
      if (!isUnchanged) await this.mergeAndUpload();
    });
  }

  /** Merges the backup into this device. Resolves to null after a failure. */
  restoreBackup(): Promise<RestoreResult | null> {
    return this.runOperation(async () => {
      const { current } = await this.fetchStatus();
      if (!current) throw new ApiError(404, 'backup_not_found');
      return this.mergeRevision(current);
    });
  }

  /** Like `restoreBackup`, except that an account without a backup resolves to null and is no failure. */
  restoreBackupIfPresent(): Promise<RestoreResult | null> {
    return this.runOperation(async () => {
      const { current } = await this.fetchStatus();
      return current && this.mergeRevision(current);
    });
  }

  /** Replaces a corrupt backup with this device's data, merged with the previous revision if that is intact. */
  replaceCorruptBackup(): Promise<Backup | null> {
    return this.runOperation(async () => {
      const { current, previous } = await this.fetchStatus();
      for (const backup of [current, previous].filter((revision) => revision !== null)) {
        try {
          await this.mergeRevision(backup);
        } catch (error) {
          if (!isCorruptBackupError(error)) throw error;
        }
      }
      return this.uploadSnapshot(await createSnapshot(), current);
    });
  }

  /** Resolves to null without running `performOperation` while another operation is running. */
  private async runOperation<Result>(performOperation: () => Promise<Result>): Promise<Result | null> {
    if (useBackupStatusStore.getState().isRunning) return null;
    useBackupStatusStore.setState({ isRunning: true, error: null });
    try {
      return await performOperation();
    } catch (error) {
      if (!this.session.signal.aborted) useBackupStatusStore.setState({ error });
      return null;
    } finally {
      useBackupStatusStore.setState({ isRunning: false, progress: null });
    }
  }

  /** Always merges first, so that an upload cannot drop records that this device lacks or has lost. */
  private async mergeAndUpload(attemptNumber = 1): Promise<Backup> {
    try {
      const { current } = await this.fetchStatus();
      if (current) await this.mergeRevision(current);
      return await this.uploadSnapshot(await createSnapshot(), current);
    } catch (error) {
      if (hasErrorCode(error, 'payload_too_large')) throw new SnapshotError('tooLarge');
      const isConflict = hasErrorCode(error, 'backup_conflict', 'backup_not_found');
      if (isConflict && attemptNumber < MAX_ATTEMPT_COUNT) return this.mergeAndUpload(attemptNumber + 1);
      throw error;
    }
  }

  private fetchStatus(): Promise<Schemas['BackupStatusRead']> {
    return readBody(this.session.api.GET('/api/v1/backup/status'));
  }

  private async mergeRevision({ revision, sha256 }: Backup): Promise<RestoreResult> {
    const text = await readBody(
      this.transferApi.GET('/api/v1/backup', { params: { query: { revision } }, parseAs: 'text' }),
    );
    if ((await this.services.calculateSha256(text)) !== sha256) throw new SnapshotError('corrupt');
    if (this.session.signal.aborted)
      throw new Error(`The session ended before revision=${revision} was merged`);
    return restoreSnapshot(parseSnapshot(text));
  }

  /** Skips the transfer when `baseBackup` already has the same content. */
  private async uploadSnapshot(snapshot: Snapshot, baseBackup: Backup | null): Promise<Backup> {
    const text = serializeSnapshot(snapshot);
    if (text.length > MAX_SNAPSHOT_BYTES) throw new SnapshotError('tooLarge');
    const sha256 = await this.services.calculateSha256(text);
    const backup =
      baseBackup?.sha256 === sha256
        ? baseBackup
        : await this.uploadText(text, sha256, baseBackup?.revision ?? 0);
    const lastBackup = { revision: backup.revision, fingerprint: calculateFingerprint(snapshot) };
    void useAccountStore.saveState({ lastBackup });
    await this.session.queryClient.invalidateQueries({ queryKey: BACKUP_STATUS_QUERY_KEY });
    return backup;
  }

  private uploadText(text: string, sha256: string, baseRevision: number): Promise<Backup> {
    return readBody(
      this.transferApi.PUT('/api/v1/backup', {
        params: { header: { 'X-Backup-Base-Revision': baseRevision, 'X-Backup-Sha256': sha256 } },
        headers: { 'Content-Type': 'application/octet-stream' },
        body: text,
        bodySerializer: (body) => body,
      }),
    );
  }
}

export function isCorruptBackupError(error: unknown): boolean {
  return error instanceof SnapshotError && (error.problem === 'corrupt' || error.problem === 'notSnapshot');
}
