import {
  addSessions,
  createAccountFixture,
  createPhoneFakes,
  getAccountSession,
  launchApp,
  listSessionIds,
  recordDiskStates,
  runAction,
  setOnline,
  signInAs,
  waitForRecovery,
} from '../../test/account/accountApp';
import { FAULTS } from '../../test/account/FaultyTransport';
import { listBackupSessionIds, storeBackup, storeBackupText } from '../../test/account/serverBackups';
import { createSession } from '../../test/createSession';
import { assignHistoryToAccount } from '../store/accountStore';
import { useBackupStatusStore } from '../store/backupStatusStore';
import { deleteSession } from '../store/historyStore';
import { signOut } from './authentication';
import { BackupClient } from './BackupClient';

const UPLOAD_PATTERN = /^PUT .*backup$/;

let server, services, sam, alex;

beforeEach(() => {
  ({ server, services, sam, alex } = createAccountFixture());
  for (const { profile } of [sam, alex])
    profile.inviteGrants = [{ id: 'grant-1', grantedAt: new Date().toISOString(), days: 7 }];
});

async function launchSignedIn(phoneServices, sessions = [createSession({ id: 'local' })]) {
  await launchApp(phoneServices);
  await addSessions(sessions);
  await signInAs(phoneServices, sam);
}

function restoreBackup(phoneServices = services) {
  return runAction(() => new BackupClient(getAccountSession(), phoneServices).restoreBackup());
}

test('backs up automatically after a change', async () => {
  await launchSignedIn(services);
  await waitForRecovery();

  await addSessions([createSession({ id: 'new' })]);
  await waitForRecovery();

  expect(listBackupSessionIds(sam)).toEqual(['local', 'new']);
});

test('transfers nothing when neither side has changed', async () => {
  await launchSignedIn(services);
  await waitForRecovery();
  server.requestLog.length = 0;

  await launchApp(services);
  await waitForRecovery();

  expect(server.requestLog.filter((line) => line.endsWith('/backup'))).toEqual([]);
});

test('does not repeat a refused backup until something changes', async () => {
  storeBackup(sam, [createSession({ id: 'remote' })]);
  await launchSignedIn(services, []);
  await waitForRecovery();
  services.apiTransport.injectFault(
    UPLOAD_PATTERN,
    async () => new Response('{"code":"payload_too_large"}', { status: 413 }),
  );
  server.requestLog.length = 0;

  await addSessions([createSession()]);
  await waitForRecovery();

  expect(server.requestLog.filter((line) => line.endsWith('/backup'))).toEqual(['GET /api/v1/backup']);
});

test('backs up a session that full storage cannot hold', async () => {
  await launchSignedIn(services);
  await waitForRecovery();
  services.storage.rejectsWrites = true;

  await addSessions([createSession({ id: 'new' })]);
  await waitForRecovery();

  expect(listBackupSessionIds(sam)).toEqual(['local', 'new']);
});

test('uploads nothing without Pro', async () => {
  sam.profile.inviteGrants = [];

  await launchSignedIn(services);
  await waitForRecovery();

  expect(sam.backups).toEqual([]);
});

test('restores without Pro, and keeps local sessions', async () => {
  sam.profile.inviteGrants = [];
  storeBackup(sam, [createSession({ id: 'remote' })]);
  await launchSignedIn(services);

  await restoreBackup();

  expect(listSessionIds()).toEqual(['local', 'remote']);
});

test('a new phone and a backup of 50 sessions both end with 50', async () => {
  storeBackup(
    sam,
    Array.from({ length: 50 }, () => createSession()),
  );

  await launchSignedIn(services, []);
  await waitForRecovery();

  expect(listSessionIds()).toHaveLength(50);
  expect(listBackupSessionIds(sam)).toHaveLength(50);
});

test('a session that one phone deletes while another is offline stays deleted', async () => {
  const session = createSession();
  await launchSignedIn(services, [session]);
  await waitForRecovery();
  await runAction(() => services.network.setOnline(false));
  await launchSignedIn(createPhoneFakes(server), [session]);
  await runAction(() => deleteSession(session));
  await waitForRecovery();

  await launchApp(services);
  await setOnline(services, true);
  await waitForRecovery();

  expect(listSessionIds()).toEqual([]);
  expect(listBackupSessionIds(sam)).toEqual([]);
});

test('an automatic backup restores a quarantined month instead of dropping it', async () => {
  await launchSignedIn(services, [createSession({ id: 'december', localDate: '2026-12-10' })]);
  await waitForRecovery();
  services.storage.valuesByKey.set('history/2026-12', '{"schemaVersion":1,"da');
  await launchApp(services);
  expect(listSessionIds()).toEqual([]);

  await waitForRecovery();

  expect(listSessionIds()).toEqual(['december']);
  expect(listBackupSessionIds(sam)).toEqual(['december']);
});

test('merges and retries after a revision conflict', async () => {
  services.apiTransport.injectFault(UPLOAD_PATTERN, (deliverRequest) => {
    storeBackup(sam, [createSession({ id: 'remote' })]);
    return deliverRequest();
  });
  await launchSignedIn(services);

  await runAction(() => new BackupClient(getAccountSession(), services).createBackup());

  expect(listBackupSessionIds(sam)).toEqual(['local', 'remote']);
});

describe.each([
  ['status request', /backup\/status$/],
  ['download', /^GET .*backup$/],
  ['upload', UPLOAD_PATTERN],
])('when the %s', (_requestName, pattern) => {
  test.each(Object.entries(FAULTS))('%s, the phone and the backup converge', async (_name, applyFault) => {
    storeBackup(sam, [createSession({ id: 'remote' })]);
    services.apiTransport.injectFault(pattern, applyFault);

    await launchSignedIn(services);
    await waitForRecovery();

    expect(services.apiTransport.pendingFaults).toEqual([]);
    expect(listSessionIds()).toEqual(['local', 'remote']);
    expect(listBackupSessionIds(sam)).toEqual(['local', 'remote']);
    expect(useBackupStatusStore.getState().error).toBeNull();
  });
});

test.each([
  ['corrupt', '{"format":"formcue-snapshot","schemaVer'],
  ['newerVersion', '{"format":"formcue-snapshot","schemaVersion":2}'],
])('a backup with problem=%s changes neither the phone nor the server', async (problem, text) => {
  storeBackupText(sam, text);

  await launchSignedIn(services);
  await waitForRecovery();

  expect(useBackupStatusStore.getState().error).toMatchObject({ problem });
  expect(listSessionIds()).toEqual(['local']);
  expect(sam.backups).toMatchObject([{ text }]);
});

test('rejects a well-formed download that does not match its checksum', async () => {
  storeBackup(sam, [createSession({ id: 'remote' })]);
  sam.backups[0].text = sam.backups[0].text.replace('"reps":10', '"reps":90');
  await launchSignedIn(services);

  await restoreBackup();

  expect(useBackupStatusStore.getState().error).toMatchObject({ problem: 'corrupt' });
});

test("backs up another account's history only after the user agrees", async () => {
  await launchSignedIn(services);
  await runAction(() => signOut(services));
  await signInAs(services, alex);
  await waitForRecovery();
  expect(alex.backups).toEqual([]);

  await runAction(assignHistoryToAccount);
  await waitForRecovery();

  expect(listBackupSessionIds(alex)).toEqual(['local']);
});

test('a kill at any step of a restore loses nothing, and the next restore completes it', async () => {
  const movedSession = createSession({ id: 'moved', localDate: '2026-10-05' });
  storeBackup(sam, [
    createSession({ id: 'old', localDate: '2025-03-01' }),
    createSession({ id: 'remote' }),
    createSession({ id: 'moved', localDate: '2026-11-05' }),
  ]);
  await launchSignedIn(services, [createSession({ id: 'local' }), movedSession]);
  const diskStates = recordDiskStates(services);
  await restoreBackup();
  expect(diskStates.length).toBeGreaterThan(5);

  for (const diskState of [...diskStates]) {
    const restartedServices = createPhoneFakes(server, diskState);
    await launchApp(restartedServices);
    expect(listSessionIds()).toEqual(expect.arrayContaining(['local', 'moved']));
    await restoreBackup(restartedServices);
    expect(listSessionIds()).toEqual(['local', 'moved', 'old', 'remote']);
  }
});
