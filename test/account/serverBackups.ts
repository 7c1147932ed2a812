import { createHash } from 'node:crypto';

import { parseSnapshot, serializeSnapshot } from '../../src/domain/sync/snapshotFile';
import { createTestSnapshot } from '../createTestSnapshot';

export function calculateSha256(text) {
  return createHash('sha256').update(text).digest('hex');
}

/** Adds a revision to a fake user's backups, as another phone would. */
export function storeBackupText(user, text) {
  const revision = (user.backups.at(0)?.metadata.revision ?? 0) + 1;
  const createdAt = new Date().toISOString();
  user.backups.unshift({
    text,
    metadata: { revision, createdAt, sha256: calculateSha256(text), sizeBytes: text.length },
  });
}

export function storeBackup(user, sessions) {
  storeBackupText(user, serializeSnapshot(createTestSnapshot({ sessions })));
}

export function listBackupSessionIds(user) {
  return parseSnapshot(user.backups[0].text)
    .sessions.map(({ id }) => id)
    .sort();
}
