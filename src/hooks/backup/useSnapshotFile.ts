import { getLocalDate } from '../../domain/dates';
import {
  MAX_SNAPSHOT_BYTES,
  parseSnapshot,
  serializeSnapshot,
  SnapshotError,
} from '../../domain/sync/snapshotFile';
import { useServices } from '../../services/ServicesContext';
import { createSnapshot, restoreSnapshot } from '../../store/snapshot';
import { useAccountAction } from '../account/useAccountAction';
import { showRestoreResult } from './showRestoreResult';

export function useSnapshotFile(): { exportFile(): void; importFile(): void } {
  const { sharing, filePicker } = useServices();
  const { runAction } = useAccountAction('toast');

  async function exportFile(): Promise<void> {
    await sharing.shareTextFile({
      fileName: `formcue-${getLocalDate(Date.now())}.json`,
      mimeType: 'application/json',
      text: serializeSnapshot(await createSnapshot()),
    });
  }

  async function importFile(): Promise<void> {
    const file = await filePicker.pickFile();
    if (!file) return;
    if (file.sizeBytes > MAX_SNAPSHOT_BYTES) throw new SnapshotError('tooLarge');
    // iOS rejects reading a file that is not UTF-8, such as a photo.
    const text = await file.readText().catch(() => '');
    showRestoreResult(await restoreSnapshot(parseSnapshot(text)));
  }

  return { exportFile: () => runAction(exportFile), importFile: () => runAction(importFile) };
}
