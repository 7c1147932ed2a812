import { screen } from '@testing-library/react-native';

import {
  addSessions,
  createAccountFixture,
  createPhoneFakes,
  getToastMessage,
  listSessionIds,
  signInAs,
} from '../../../test/account/accountApp';
import { launchScreen, pressButton } from '../../../test/account/accountScreens';
import { FAULTS } from '../../../test/account/FaultyTransport';
import { listBackupSessionIds, storeBackup, storeBackupText } from '../../../test/account/serverBackups';
import { createSession } from '../../../test/createSession';
import { createTestSnapshot } from '../../../test/createTestSnapshot';
import { MAX_SNAPSHOT_BYTES, serializeSnapshot } from '../../domain/sync/snapshotFile';
import { BackupSettings } from './BackupSettings';

const SNAPSHOT_TEXT = serializeSnapshot(
  createTestSnapshot({ sessions: [createSession(), createSession({ calories: 77 })] }),
);

let server, services, sam;

beforeEach(async () => {
  ({ server, services, sam } = createAccountFixture());
  await launchScreen(services, BackupSettings);
  await addSessions([createSession({ id: 'local' })]);
});

function createFile(text) {
  return { sizeBytes: text.length, readText: async () => text };
}

describe('without an account', () => {
  test('a file exported on one phone is imported on another', async () => {
    await pressButton('Export to a file');
    const otherServices = createPhoneFakes(server);
    otherServices.filePicker.file = createFile(services.sharing.sharedFiles[0].text);
    await launchScreen(otherServices, BackupSettings);

    await pressButton('Import from a file');

    expect(listSessionIds()).toEqual(['local']);
  });

  test.each([
    ['an empty file', createFile(''), /isn't a Formcue backup/],
    [
      'a photo',
      { sizeBytes: 4096, readText: () => Promise.reject(new Error('Invalid UTF-8')) },
      /isn't a Formcue backup/,
    ],
    ['a truncated file', createFile(SNAPSHOT_TEXT.slice(0, -9)), /damaged or incomplete/],
    [
      'a file with one invalid session',
      createFile(SNAPSHOT_TEXT.replace('"calories":77', '"calories":-1')),
      /damaged or incomplete/,
    ],
    [
      'a newer file',
      createFile(SNAPSHOT_TEXT.replace('"schemaVersion":1', '"schemaVersion":2')),
      /newer Formcue/,
    ],
    ['an oversized file', { sizeBytes: MAX_SNAPSHOT_BYTES + 1 }, /over the 50 MB limit/],
  ])('importing %s names the cause and stores nothing', async (_description, file, expectedMessage) => {
    const expectedValues = new Map(services.storage.valuesByKey);
    services.filePicker.file = file;

    await pressButton('Import from a file');

    expect(getToastMessage()).toMatch(expectedMessage);
    expect(services.storage.valuesByKey).toEqual(expectedValues);
  });
});

describe('with an account', () => {
  beforeEach(() => {
    sam.profile.inviteGrants = [{ id: 'grant-1', grantedAt: new Date().toISOString(), days: 7 }];
    return signInAs(services, sam);
  });

  test('shows the bytes that a backup has uploaded', async () => {
    services.apiTransport.injectFault(/^PUT .*backup$/, FAULTS['loses its response']);

    await pressButton('Back up now');

    expect(screen.getByText('Uploading 1 KB of 1 KB')).toBeOnTheScreen();
  });

  test('shows the time of the last backup', async () => {
    await pressButton('Back up now');

    expect(screen.getByText(/^Last backup: Jan 8, 2027, 12:00/)).toBeOnTheScreen();
  });

  test('replacing a damaged backup recovers the revision before it', async () => {
    storeBackup(sam, [createSession({ id: 'previous' })]);
    storeBackupText(sam, SNAPSHOT_TEXT.slice(0, -9));
    await pressButton('Restore');

    await pressButton('Replace backup');
    await pressButton('Replace backup');

    expect(listBackupSessionIds(sam)).toEqual(['local', 'previous']);
  });
});
