import { calculateSha256 } from '../../dev/account/createAccountFakes';
import { readBody } from '../../src/api/client';
import { createUser } from '../support/apiRequests';
import { expect } from '../support/serverFixtures';
import { describeBackends, expectApiError, test } from './describeBackends';

async function uploadBackup({ api }, text, baseRevision) {
  const headers = {
    'Content-Type': 'application/octet-stream',
    'X-Backup-Base-Revision': baseRevision,
    'X-Backup-Sha256': await calculateSha256(text),
  };
  return readBody(api.PUT('/api/v1/backup', { headers, body: text, bodySerializer: String }));
}

function downloadBackup({ api }, revision?: number) {
  return readBody(api.GET('/api/v1/backup', { params: { query: { revision } }, parseAs: 'text' }));
}

describeBackends(() => {
  test('an account without a backup has none to download', async ({ backend }) => {
    await expectApiError(downloadBackup(await createUser(backend, 'Sam')), 404, 'backup_not_found');
  });

  test('a backup is returned unchanged', async ({ backend }) => {
    const sam = await createUser(backend, 'Sam');

    await uploadBackup(sam, '{"name":"día 💪"}', 0);

    expect(await downloadBackup(sam)).toBe('{"name":"día 💪"}');
  });

  test('the status describes the last two revisions', async ({ backend }) => {
    const sam = await createUser(backend, 'Sam');

    for (const [baseRevision, text] of ['a', 'b', 'é'].entries()) await uploadBackup(sam, text, baseRevision);

    expect(await readBody(sam.api.GET('/api/v1/backup/status'))).toMatchObject({
      current: { revision: 3, sizeBytes: 2, sha256: await calculateSha256('é') },
      previous: { revision: 2 },
    });
  });

  test('the previous revision can be downloaded', async ({ backend }) => {
    const sam = await createUser(backend, 'Sam');
    await uploadBackup(sam, 'first', 0);

    await uploadBackup(sam, 'second', 1);

    expect(await downloadBackup(sam, 1)).toBe('first');
  });

  test('an upload from a stale revision is refused', async ({ backend }) => {
    const sam = await createUser(backend, 'Sam');
    await uploadBackup(sam, 'first', 0);

    await expectApiError(uploadBackup(sam, 'second', 0), 409, 'backup_conflict');
  });

  test('a replayed upload returns the revision that it created', async ({ backend }) => {
    const sam = await createUser(backend, 'Sam');
    await uploadBackup(sam, 'first', 0);

    expect(await uploadBackup(sam, 'first', 0)).toMatchObject({ revision: 1 });
  });
});
