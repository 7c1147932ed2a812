import { FakePlatformCloud } from '../../../dev/integration/FakePlatformCloud';
import {
  installDevice,
  installFirstPhone,
  installSyncedTablet,
  launchAndSync,
  listSessionIds,
  readCloudFiles,
} from '../../../test/cloudDevices';
import { createSession } from '../../../test/createSession';
import { setUpServices } from '../../../test/renderWithServices';
import { getDeviceId } from '../deviceStore';
import { eraseLocalData } from '../eraseLocalData';
import { saveSession } from '../historyStore';
import { getStorage, hydrateStores } from '../persistence/hydration';
import { createSnapshot, restoreSnapshot } from '../snapshot';
import { getDeviceFileName } from './cloudFiles';
import { disableCloudSync, enableCloudSync, syncWithCloud } from './cloudSync';

let phone;

async function eraseAndSync(device) {
  jest.advanceTimersByTime(1000);
  await eraseLocalData(device);
  await syncWithCloud(device);
}

beforeEach(async () => {
  phone = await installFirstPhone();
  await enableCloudSync(phone);
});

afterEach(() => jest.useRealTimers());

test('leaves only a marker in the cloud', async () => {
  await eraseAndSync(await installSyncedTablet());

  expect(await readCloudFiles()).toMatchObject([{ sessions: [], erasedAt: expect.any(String) }]);
});

test('erases what a second device recorded before it, but not after it', async () => {
  await eraseAndSync(await installSyncedTablet());
  jest.advanceTimersByTime(1000);
  await hydrateStores(phone.storage);
  await saveSession(createSession({ id: 'after-erase' }));

  await syncWithCloud(phone);

  expect(listSessionIds()).toEqual(['after-erase']);
});

test('is not undone by a sync that was waiting for free storage', async () => {
  await eraseAndSync(await installSyncedTablet());
  await installSyncedTablet();
  await hydrateStores(phone.storage);
  phone.storage.rejectsWrites = true;
  const sync = syncWithCloud(phone);
  await jest.advanceTimersByTimeAsync(100);

  await eraseLocalData(phone);
  await sync;

  expect(listSessionIds()).toEqual([]);
});

test('reaches the cloud after a restart if the device was offline', async () => {
  phone.platformCloud.setMode('unreachable');
  await eraseAndSync(phone);
  phone.platformCloud.setMode('ready');

  await launchAndSync(phone);

  expect(await readCloudFiles()).toMatchObject([{ sessions: [] }]);
});

test('reaches the cloud after a second erase while offline', async () => {
  phone.platformCloud.setMode('unreachable');
  await eraseAndSync(phone);
  await enableCloudSync(phone);
  await eraseAndSync(phone);
  phone.platformCloud.setMode('ready');

  await syncWithCloud(phone);

  expect(await readCloudFiles()).toMatchObject([{ sessions: [] }]);
});

test('writes the marker later if the account was full', async () => {
  phone.platformCloud.setMode('full');
  await eraseAndSync(phone);
  phone.platformCloud.setMode('ready');

  await launchAndSync(phone);

  expect(await readCloudFiles()).toMatchObject([{ erasedAt: expect.any(String) }]);
});

test('leaves another account alone that signs in before it is sent', async () => {
  const otherDevice = await setUpServices();
  await enableCloudSync(otherDevice);
  await eraseLocalData(otherDevice);

  await enableCloudSync({ ...otherDevice, platformCloud: phone.platformCloud });

  expect(listSessionIds()).toEqual(['from-phone']);
});

test('reaches its own account after another one was signed in', async () => {
  await eraseAndSync({ ...phone, platformCloud: new FakePlatformCloud() });

  await syncWithCloud(phone);

  expect(await readCloudFiles()).toMatchObject([{ sessions: [] }]);
});

test('does not erase a device that first switches sync on afterwards', async () => {
  const tablet = await installDevice('from-tablet');
  await launchAndSync(phone);
  await eraseAndSync(phone);
  await launchAndSync(tablet);

  await enableCloudSync(tablet);

  expect(listSessionIds()).toEqual(['from-tablet']);
});

test('spares a device whose sync was on but had never signed in', async () => {
  const tablet = await installDevice('from-tablet');
  tablet.platformCloud.setMode('signedOut');
  await enableCloudSync(tablet);
  await getStorage().writeQueue.flushWrites();
  await launchAndSync(phone);
  await eraseAndSync(phone);
  tablet.platformCloud.setMode('ready');

  await launchAndSync(tablet);

  expect(listSessionIds()).toEqual(['from-tablet']);
});

test('lets a backup that is restored afterwards reach a second device', async () => {
  const tablet = await installSyncedTablet();
  const backup = await createSnapshot();
  await eraseAndSync(tablet);
  await restoreSnapshot(backup);
  await enableCloudSync(tablet);

  await launchAndSync(phone);

  expect(listSessionIds()).toEqual(['from-phone', 'from-tablet']);
});

test('deletes only the file of a device whose sync was switched off first', async () => {
  const tablet = await installSyncedTablet();
  disableCloudSync();

  await eraseAndSync(tablet);

  expect(await readCloudFiles()).toMatchObject([{ sessions: [{ id: 'from-phone' }], erasedAt: null }]);
});

test('is not undone by a download that was running', async () => {
  const cloud = phone.platformCloud;
  const fileText = await cloud.readFile(getDeviceFileName(getDeviceId()));
  jest.spyOn(cloud, 'readFile').mockImplementation(() => eraseLocalData(phone).then(() => fileText));
  await saveSession(createSession());

  await syncWithCloud(phone);

  expect(listSessionIds()).toEqual([]);
});
