import { ApiError } from '../../../src/api/errors';
import { defineRoute, getCaller } from './routing';

export const BACKUP_ROUTES = [
  defineRoute<'get_backup_status'>('GET /backup/status', (request) => {
    const [current = null, previous = null] = getCaller(request).backups.map(({ metadata }) => metadata);
    return { current, previous };
  }),

  defineRoute<'download_backup'>('GET /backup', (request) => {
    const revision = request.query.get('revision');
    const backup = getCaller(request).backups.find(
      ({ metadata }) => revision === null || metadata.revision === Number(revision),
    );
    if (!backup) throw new ApiError(404, 'backup_not_found');
    return backup.text;
  }),

  // Memory cannot corrupt a body, so the checksum is stored without being verified.
  defineRoute<'upload_backup'>('PUT /backup', (request) => {
    const caller = getCaller(request);
    const current = caller.backups.at(0);
    const currentRevision = current?.metadata.revision ?? 0;
    const baseRevision = Number(request.headers.get('X-Backup-Base-Revision'));
    if (current?.text === request.body && currentRevision === baseRevision + 1) return current.metadata;
    if (baseRevision !== currentRevision) throw new ApiError(409, 'backup_conflict', { currentRevision });
    const metadata = {
      revision: currentRevision + 1,
      sizeBytes: new TextEncoder().encode(request.body).length,
      sha256: request.headers.get('X-Backup-Sha256') ?? '',
      createdAt: new Date().toISOString(),
    };
    caller.backups = [{ metadata, text: request.body }, ...caller.backups.slice(0, 1)];
    return metadata;
  }),
];
