import { convertToPerson } from '../../dev/account/fakeApi/FakeDatabase';
import { createInvite } from '../../dev/account/fakeApi/inviteRoutes';
import {
  addSessions,
  advanceTime,
  createAccountFixture,
  getAccountSession,
  getToastMessage,
  launchApp,
  listSessionIds,
  runAction,
  setOnline,
  signInAs,
  waitForRecovery,
} from '../../test/account/accountApp';
import { FAULTS } from '../../test/account/FaultyTransport';
import { createSession } from '../../test/createSession';
import { MS_PER_DAY } from '../domain/dates';
import { deleteSession } from '../store/historyStore';
import { useAccountSessionStore } from './accountSession';
import { signOut } from './authentication';
import { enqueueWrite } from './mutationQueue';
import { listPendingWrites } from './writes';

const WRITE_PATTERN = /^(PUT|POST|DELETE)/;

let server, services, sam, alex, person;

beforeEach(async () => {
  ({ server, services, sam, alex } = createAccountFixture());
  sam.profile.isVisible = true;
  person = convertToPerson(alex);
  await launchApp(services);
  await signInAs(services, sam);
});

function queueWrite(write) {
  return runAction(() => enqueueWrite(getAccountSession().queryClient, write));
}

function listWriteRequests() {
  return server.requestLog.filter((line) => WRITE_PATTERN.test(line));
}

/** Each function makes a write, and returns a check that the server has applied it exactly once. */
const WRITES = {
  async setVisibility() {
    await queueWrite({ type: 'setVisibility', isVisible: false });
    return () => !sam.profile.isVisible;
  },
  async uploadTotals() {
    await addSessions([createSession()]);
    return () => sam.totalsByKey.get('device-a/2027-01-08')?.reps === 10;
  },
  async cheer() {
    await queueWrite({ type: 'cheer', id: 'cheer-1', person });
    return () => server.database.cheers.length === 1;
  },
  async report() {
    await queueWrite({ type: 'report', id: 'report-1', person, reason: 'spam', text: '' });
    return () => server.database.reportsById.size === 1;
  },
  async block() {
    await queueWrite({ type: 'block', person });
    return () => sam.blockedIds.has(person.id);
  },
  async unblock() {
    sam.blockedIds.add(person.id);
    await queueWrite({ type: 'unblock', person });
    return () => sam.blockedIds.size === 0;
  },
  async removeFriend() {
    await queueWrite({ type: 'removeFriend', person });
    return () => sam.friendIds.size === 0;
  },
  async joinChallenge() {
    await queueWrite({ type: 'joinChallenge', challengeId: 'week-reps' });
    return () => sam.challengeIds.has('week-reps');
  },
  async leaveChallenge() {
    sam.challengeIds.add('week-reps');
    await queueWrite({ type: 'leaveChallenge', challengeId: 'week-reps' });
    return () => sam.challengeIds.size === 0;
  },
  async revokeInvite() {
    const invite = createInvite(server.database, sam);
    await queueWrite({ type: 'revokeInvite', inviteId: invite.id });
    return () => Date.parse(invite.expiresAt) <= Date.now();
  },
};

describe.each(Object.entries(WRITES))('%s', (_writeType, makeWrite) => {
  test.each(Object.entries(FAULTS))('is applied once when its request %s', async (_name, applyFault) => {
    services.apiTransport.injectFault(WRITE_PATTERN, applyFault);

    const isApplied = await makeWrite();
    await waitForRecovery();

    expect(services.apiTransport.pendingFaults).toEqual([]);
    expect(isApplied()).toBe(true);
    expect(listPendingWrites(getAccountSession().queryClient)).toEqual([]);
    expect(getToastMessage()).toBeUndefined();
  });
});

test('a request times out after 10 s', async () => {
  services.apiTransport.injectFault(WRITE_PATTERN, FAULTS['times out']);
  await queueWrite({ type: 'block', person });

  await advanceTime(9800);
  expect(useAccountSessionStore.getState().isServerReachable).toBe(true);
  await advanceTime(200);
  expect(useAccountSessionStore.getState().isServerReachable).toBe(false);
});

test('offline writes are sent in order after a restart', async () => {
  await setOnline(services, false);
  await queueWrite({ type: 'cheer', id: 'cheer-1', person });
  await queueWrite({ type: 'block', person });
  await queueWrite({ type: 'unblock', person });
  await launchApp(services);
  services.apiTransport.injectFault(WRITE_PATTERN, FAULTS['is delayed']);

  await setOnline(services, true);
  await waitForRecovery();

  expect(listWriteRequests()).toEqual([
    'POST /api/v1/cheers',
    `PUT /api/v1/blocks/${person.id}`,
    `DELETE /api/v1/blocks/${person.id}`,
  ]);
});

test.each([2, 400])(
  'a block made during an outage is sent after a restart %i days later',
  async (dayCount) => {
    await runAction(() => server.setReachable(false));
    await queueWrite({ type: 'block', person });
    jest.setSystemTime(Date.now() + dayCount * MS_PER_DAY);
    server.setReachable(true);

    await launchApp(services);

    expect(sam.blockedIds).toEqual(new Set([person.id]));
  },
);

describe('a rejected write', () => {
  beforeEach(async () => {
    await setOnline(services, false);
    await queueWrite({ type: 'cheer', id: 'cheer-1', person });
    await queueWrite({ type: 'joinChallenge', challengeId: 'week-reps' });
    server.database.removeFriendship(alex, sam.profile.id);
    await setOnline(services, true);
  });

  test('is reported', () => {
    expect(getToastMessage()).toBe("Your cheer for Alex wasn't sent. You're no longer friends.");
  });

  test('does not block the next one', () => {
    expect(sam.challengeIds).toEqual(new Set(['week-reps']));
  });
});

describe('visibility', () => {
  test('switching it off while offline is sent first, and cancels the queued totals', async () => {
    await setOnline(services, false);
    await addSessions([createSession()]);
    await queueWrite({ type: 'cheer', id: 'cheer-1', person });
    await queueWrite({ type: 'setVisibility', isVisible: false });

    await setOnline(services, true);

    expect(listWriteRequests()).toEqual(['PUT /api/v1/me/visibility', 'POST /api/v1/cheers']);
  });

  test('switching it on and off while offline never shows the user', async () => {
    await queueWrite({ type: 'setVisibility', isVisible: false });
    await setOnline(services, false);
    await queueWrite({ type: 'setVisibility', isVisible: true });
    await queueWrite({ type: 'setVisibility', isVisible: false });
    services.apiTransport.injectFault(WRITE_PATTERN, FAULTS['loses its response']);

    await setOnline(services, true);

    expect(sam.profile.isVisible).toBe(false);
  });

  test('no totals are uploaded until it is switched on', async () => {
    await queueWrite({ type: 'setVisibility', isVisible: false });
    await addSessions([createSession()]);
    expect(listWriteRequests()).not.toContain('PUT /api/v1/totals');

    await queueWrite({ type: 'setVisibility', isVisible: true });
    await advanceTime();

    expect([...sam.totalsByKey.values()]).toEqual([
      { deviceId: 'device-a', date: '2027-01-08', reps: 10, minutes: 20, calories: 100 },
    ]);
  });
});

test('the queue does not grow with the sessions that are saved while offline', async () => {
  await setOnline(services, false);

  for (let index = 0; index < 5; index++) await addSessions([createSession()]);

  expect(listPendingWrites(getAccountSession().queryClient)).toHaveLength(2);
});

test('deleting a session clears its uploaded total', async () => {
  const session = createSession();
  await addSessions([session]);

  await runAction(() => deleteSession(session));

  expect(sam.totalsByKey.get('device-a/2027-01-08').reps).toBe(0);
});

describe('the end of a sign-in', () => {
  async function queueBlockOffline() {
    await setOnline(services, false);
    await addSessions([createSession({ id: 'local' })]);
    await queueWrite({ type: 'block', person });
  }

  async function expireToken() {
    server.database.userIdsByToken.clear();
    await setOnline(services, true);
  }

  async function signInAsOtherVisibleUser() {
    const otherUser = server.database.createUser('kim@example.com', 'Kim');
    otherUser.profile.isVisible = true;
    server.requestLog.length = 0;
    await signInAs(services, otherUser);
    await setOnline(services, true);
    await waitForRecovery();
  }

  test('sends nothing as the next account after signing out', async () => {
    await queueBlockOffline();
    await runAction(() => signOut(services));

    await signInAsOtherVisibleUser();

    expect(listWriteRequests()).toEqual([]);
  });

  test('sends nothing as the next account after a 401', async () => {
    await queueBlockOffline();
    await expireToken();

    await signInAsOtherVisibleUser();

    expect(listWriteRequests()).toEqual([]);
  });

  test('signing out removes the token and the queued writes from storage', async () => {
    await queueBlockOffline();

    await runAction(() => signOut(services));

    expect(services.tokenStorage.token).toBeNull();
    expect([...services.storage.valuesByKey.values()].join()).not.toMatch(/Alex|sam@example/);
  });

  test('a 401 signs out and keeps the history', async () => {
    await queueBlockOffline();

    await expireToken();

    expect(getAccountSession()).toBeNull();
    expect(listSessionIds()).toEqual(['local']);
  });

  test('a write that got a 401 is sent when the same account signs in again', async () => {
    await queueBlockOffline();
    await expireToken();

    await signInAs(services, sam);

    expect(sam.blockedIds).toEqual(new Set([person.id]));
  });
});
