import { FakeStorage } from '../dev/fakes/FakeStorage';
import { FakePlatformCloud } from '../dev/integration/FakePlatformCloud';
import { saveSession, useHistoryStore } from '../src/store/historyStore';
import { enableCloudSync, syncWithCloud } from '../src/store/integrations/cloudSync';
import { hydrateStores } from '../src/store/persistence/hydration';
import { updateProfile } from '../src/store/profileStore';
import { createSession } from './createSession';
import { setUpServices } from './renderWithServices';

let fileStorage;

/** Launches a new device of the shared cloud account, with one session whose id is `sessionId`. */
export async function installDevice(sessionId) {
  jest.advanceTimersByTime(1000);
  const device = await setUpServices({ platformCloud: new FakePlatformCloud(fileStorage) });
  await saveSession(createSession({ id: sessionId, avgHeartRate: 132 }));
  return device;
}

export async function installSyncedTablet() {
  const tablet = await installDevice('from-tablet');
  await enableCloudSync(tablet);
  return tablet;
}

export async function launchAndSync(device) {
  jest.advanceTimersByTime(1000);
  await hydrateStores(device.storage);
  await syncWithCloud(device);
}

export async function readCloudFiles() {
  const cloud = new FakePlatformCloud(fileStorage);
  const files = await cloud.listFiles();
  return Promise.all(files.map(async ({ name }) => JSON.parse(await cloud.readFile(name))));
}

export function listSessionIds() {
  return useHistoryStore.getState().sessions.map(({ id }) => id);
}

/** Starts an empty cloud account on fake timers, and returns its first device. */
export async function installFirstPhone() {
  // History yields to the event loop while it loads, so the fake clock must also run by itself.
  jest.useFakeTimers({ advanceTimers: 1 });
  fileStorage = new FakeStorage();
  const phone = await installDevice('from-phone');
  await updateProfile({ weightKg: 62 });
  return phone;
}
