import {
  addSessions,
  advanceTime,
  createAccountFixture,
  createPhoneFakes,
  getAccountSession,
  getToastMessage,
  launchApp,
  listSessionIds,
  recordDiskStates,
  runAction,
  signInAs,
  waitForRecovery,
} from '../../test/account/accountApp';
import { FAULTS } from '../../test/account/FaultyTransport';
import { createSession } from '../../test/createSession';
import { getIsPro } from '../store/entitlementStore';
import { useCloudSyncStore } from '../store/integrations/cloudSyncStore';
import { deleteAccount, signOut } from './authentication';

const DELETION_PATTERN = /^DELETE .*me$/;
const SESSION_IDS = ['december', 'january'];

let server, services, sam, alex;

beforeEach(async () => {
  ({ server, services, sam, alex } = createAccountFixture());
  await launchApp(services);
  await addSessions([
    createSession({ id: 'december', localDate: '2026-12-10' }),
    createSession({ id: 'january' }),
  ]);
});

test('makes no request without an account', async () => {
  await waitForRecovery();

  expect(server.requestLog).toEqual([]);
});

test('keeps the token only in secure storage', async () => {
  await signInAs(services, sam);

  expect(services.tokenStorage.token).toContain(getAccountSession().token);
  expect([...services.storage.valuesByKey.values()].join()).not.toContain(getAccountSession().token);
});

test('ignores a token that an earlier installation left in the keychain', async () => {
  const { token } = server.database.createSession(sam);

  await launchApp(createPhoneFakes(server, { entries: [], token }));

  expect(getAccountSession()).toBeNull();
});

test("does not pair one account's token with another account's stored state", async () => {
  await signInAs(services, sam);
  services.storage.rejectsWrites = true;
  await runAction(() => signOut(services));
  await signInAs(services, alex);

  await launchApp(services);

  expect(getAccountSession()).toBeNull();
});

test("signing out ends the account's Pro days", async () => {
  sam.profile.inviteGrants = [{ id: 'grant-1', grantedAt: new Date().toISOString(), days: 7 }];
  await signInAs(services, sam);
  expect(getIsPro()).toBe(true);

  await runAction(() => signOut(services));

  expect(getIsPro()).toBe(false);
});

describe('deleteAccount', () => {
  beforeEach(() => signInAs(services, sam));

  function requestDeletion() {
    return runAction(() => deleteAccount(services, getAccountSession()).catch(() => undefined));
  }

  test.each(['is dropped', 'times out', 'loses its response', 'gets status 500', 'is duplicated'])(
    'keeps local data when the request %s',
    async (faultName) => {
      services.apiTransport.injectFault(DELETION_PATTERN, FAULTS[faultName]);

      await requestDeletion();
      await waitForRecovery();

      expect(listSessionIds()).toEqual(SESSION_IDS);
    },
  );

  test('explains at the next launch that an unanswered deletion left the workouts', async () => {
    services.apiTransport.injectFault(DELETION_PATTERN, FAULTS['loses its response']);
    await requestDeletion();
    await waitForRecovery();

    await launchApp(services);

    expect(getToastMessage()).toMatch(/^You were signed out before we could confirm/);
  });

  test('erases local data when a 401 overtakes the confirmation', async () => {
    services.apiTransport.injectFault(DELETION_PATTERN, async (deliverRequest, signal) => {
      const response = await deliverRequest();
      await getAccountSession().queryClient.invalidateQueries();
      if (signal.aborted) throw new Error('The request was aborted');
      return response;
    });

    await requestDeletion();

    expect(listSessionIds()).toEqual([]);
  });

  test('erases local data when storage is full', async () => {
    services.storage.rejectsWrites = true;

    await requestDeletion();

    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  test('erases local data when the token cannot be deleted', async () => {
    jest.spyOn(services.tokenStorage, 'deleteToken').mockRejectedValue(new Error('The keychain is locked'));

    await requestDeletion();

    expect(listSessionIds()).toEqual([]);
  });

  test('keeps a session that is recorded after a failed erasure', async () => {
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('The database is locked'));
    await requestDeletion();
    await addSessions([createSession({ id: 'later' })]);

    await launchApp(services);

    expect(listSessionIds()).toContain('later');
  });

  test('a kill at any step leaves all of the data or none of it', async () => {
    const diskStates = recordDiskStates(services);
    await requestDeletion();
    await advanceTime();

    const sessionCounts = [];
    for (const diskState of [...diskStates]) {
      await launchApp(createPhoneFakes(server, diskState));
      sessionCounts.push(listSessionIds().length);
    }

    expect(sessionCounts.join('')).toMatch(/^2{1,3}0{5,}$/);
  });

  test('a kill at any step that erases the history also leaves the cloud copy to be erased', async () => {
    await runAction(() => useCloudSyncStore.saveState({ isEnabled: true }));
    const diskStates = recordDiskStates(services);
    await requestDeletion();

    for (const diskState of [...diskStates]) {
      await launchApp(createPhoneFakes(server, diskState));
      const isCloudErasePending = useCloudSyncStore.getState().pendingErase !== null;
      expect(isCloudErasePending).toBe(listSessionIds().length === 0);
    }
  });
});
