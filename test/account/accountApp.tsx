/** Runs the account features on fake timers against the in-memory API. */
import { act, cleanup } from '@testing-library/react-native';

import { FakeApi } from '../../dev/account/fakeApi/FakeApi';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { useAccountSessionStore } from '../../src/api/accountSession';
import { signIn } from '../../src/api/authentication';
import { AccountProvider } from '../../src/components/account/AccountProvider';
import { applyHistoryChanges, useHistoryStore } from '../../src/store/historyStore';
import { hideToast, useToastStore } from '../../src/store/toastStore';
import { renderWithServices, setUpServices } from '../renderWithServices';
import { FaultyTransport } from './FaultyTransport';
import { calculateSha256 } from './serverBackups';

/** Longer than a timeout and the retries that follow it, and shorter than the socket's idle timeout. */
const RECOVERY_DURATION_MS = 55_000;
const RECOVERY_STEP_MS = 5000;

/** Returns a server on which Sam and Alex are friends, and the services of a phone that uses it. */
export function createAccountFixture() {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12), doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllTimers();
  const server = new FakeApi();
  const sam = server.database.createUser('sam@example.com', 'Sam');
  const alex = server.database.createUser('alex@example.com', 'Alex');
  server.database.addFriendship(sam, alex);
  return { server, sam, alex, services: createPhoneFakes(server) };
}

/** `diskState` comes from `captureDiskState`. Without it, the app is newly installed. */
export function createPhoneFakes(server, diskState = { entries: [], token: null }) {
  const services = createFakeServices();
  for (const [key, value] of diskState.entries) services.storage.valuesByKey.set(key, value);
  services.tokenStorage.token = diskState.token;
  return {
    ...services,
    apiTransport: new FaultyTransport(server),
    // Web Crypto runs on a thread that fake timers do not wait for.
    calculateSha256: async (text) => calculateSha256(text),
  };
}

function captureDiskState({ storage, tokenStorage }) {
  return { entries: [...storage.valuesByKey], token: tokenStorage.token };
}

/** Returns an array that gains what a kill would leave, now and after each change to storage. */
export function recordDiskStates(services) {
  const diskStates = [captureDiskState(services)];
  for (const methodName of ['setItem', 'removeItem']) {
    const changeStorage = services.storage[methodName].bind(services.storage);
    services.storage[methodName] = (...methodArguments) => {
      const result = changeStorage(...methodArguments);
      diskStates.push(captureDiskState(services));
      return result;
    };
  }
  return diskStates;
}

export function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances in steps, because React runs effects only when `act` returns. */
export async function waitForRecovery() {
  for (let elapsedMs = 0; elapsedMs < RECOVERY_DURATION_MS; elapsedMs += RECOVERY_STEP_MS)
    await advanceTime(RECOVERY_STEP_MS);
}

/** Starts `performAction` and lets its immediate effects finish. */
export async function runAction(performAction) {
  await act(async () => void performAction());
  await advanceTime();
}

/** Closes the running app, if any, and starts from what `services` has stored. */
export async function launchApp(services, element = null) {
  cleanup();
  hideToast();
  await setUpServices(services);
  renderWithServices(<AccountProvider>{element}</AccountProvider>, services);
  await advanceTime();
  await advanceTime();
}

export function signInAs(services, user) {
  return runAction(() => signIn(services, services.apiTransport.server.database.createSession(user)));
}

export function setOnline(services, isOnline) {
  return runAction(() => {
    services.apiTransport.server.setReachable(isOnline);
    services.network.setOnline(isOnline);
  });
}

export function addSessions(sessions) {
  return runAction(() => applyHistoryChanges({ sessions, tombstones: [] }));
}

export function getAccountSession() {
  return useAccountSessionStore.getState().session;
}

export function listSessionIds() {
  return useHistoryStore
    .getState()
    .sessions.map(({ id }) => id)
    .sort();
}

export function getToastMessage() {
  return useToastStore.getState().toast?.message;
}
