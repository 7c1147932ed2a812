import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { FakePlatformCloud } from '../../../dev/integration/FakePlatformCloud';
import { createSession } from '../../../test/createSession';
import { setUpServices } from '../../../test/renderWithServices';
import { getDeviceId } from '../deviceStore';
import { eraseLocalData } from '../eraseLocalData';
import { deleteSession, saveSession, useHistoryStore } from '../historyStore';
import { getStorage, hydrateStores } from '../persistence/hydration';
import { updateProfile, useProfileStore } from '../profileStore';
import { createSnapshot, restoreSnapshot } from '../snapshot';
import { getDeviceFileName } from './cloudFiles';
import { disableCloudSync, enableCloudSync, syncWithCloud } from './cloudSync';
import { useCloudStatusStore, useCloudSyncStore } from './cloudSyncStore';

const NEWER_FILE_TEXT = '{"format":"formcue-snapshot","schemaVersion":99}';

let fileStorage;
let phone;

/** Launches a new device of the shared cloud account, with one session whose id is `sessionId`. */
async function installDevice(sessionId) {
  jest.advanceTimersByTime(1000);
  const device = await setUpServices({ platformCloud: new FakePlatformCloud(fileStorage) });
  await saveSession(createSession({ id: sessionId, avgHeartRate: 132 }));
  return device;
}

async function installSyncedTablet() {
  const tablet = await installDevice('from-tablet');
  await enableCloudSync(tablet);
  return tablet;
}

async function launchAndSync(device) {
  jest.advanceTimersByTime(1000);
  await hydrateStores(device.storage);
  await syncWithCloud(device);
}

async function eraseAndSync(device) {
  jest.advanceTimersByTime(1000);
  await eraseLocalData(device);
  await syncWithCloud(device);
}

async function readCloudFiles() {
  const cloud = new FakePlatformCloud(fileStorage);
  const files = await cloud.listFiles();
  return Promise.all(files.map(async ({ name }) => JSON.parse(await cloud.readFile(name))));
}

function listSessionIds() {
  return useHistoryStore.getState().sessions.map(({ id }) => id);
}

beforeEach(async () => {
  // History yields to the event loop while it loads, so the fake clock must also run by itself.
  jest.useFakeTimers({ advanceTimers: 1 });
  fileStorage = new FakeStorage();
  phone = await installDevice('from-phone');
  await updateProfile({ weightKg: 62 });
});

afterEach(() => jest.useRealTimers());

test('uploads a session that full storage cannot hold', async () => {
  await enableCloudSync(phone);
  phone.storage.rejectsWrites = true;
  void saveSession(createSession({ id: 'unstored' }));

  await syncWithCloud(phone);

  expect(await readCloudFiles()).toMatchObject([{ sessions: [{ id: 'from-phone' }, { id: 'unstored' }] }]);
});

test('uploads nothing until sync is switched on', async () => {
  await syncWithCloud(phone);

  expect(await readCloudFiles()).toEqual([]);
});

test.each(['signedOut', 'full', 'unreachable'])('shows %s and no sync time', async (problem) => {
  phone.platformCloud.setMode(problem);

  await enableCloudSync(phone);

  expect(useCloudStatusStore.getState().problem).toBe(problem);
  expect(useCloudSyncStore.getState().lastSyncedAt).toBeNull();
});

test('includes heart rate and body weight in Google Drive', async () => {
  phone.platformCloud.provider = 'googleDrive';

  await enableCloudSync(phone);

  expect(await readCloudFiles()).toMatchObject([
    { sessions: [{ avgHeartRate: 132 }], profile: { weightKg: 62 } },
  ]);
});

describe('while sync is on', () => {
  beforeEach(() => enableCloudSync(phone));

  test('gives two devices the same sessions through one file each', async () => {
    await installSyncedTablet();
    const tabletSessionIds = listSessionIds();

    await launchAndSync(phone);

    expect(listSessionIds()).toEqual(['from-phone', 'from-tablet']);
    expect(tabletSessionIds).toEqual(listSessionIds());
    expect(await readCloudFiles()).toHaveLength(2);
  });

  test('keeps a session deleted that another device still has', async () => {
    const tablet = await installSyncedTablet();
    await deleteSession(useHistoryStore.getState().sessions[0]);
    await syncWithCloud(tablet);

    await launchAndSync(phone);

    expect(listSessionIds()).toEqual(['from-tablet']);
  });

  test('keeps heart rate and body weight out of iCloud', async () => {
    const [{ sessions, profile }] = await readCloudFiles();

    expect(sessions[0]).not.toHaveProperty('avgHeartRate');
    expect(profile.weightKg).toBeNull();
  });

  test('keeps heart rate and body weight when a copy without them is edited elsewhere', async () => {
    const tablet = await installSyncedTablet();
    await saveSession({ ...useHistoryStore.getState().sessions[0], calories: 150 });
    await updateProfile({ units: 'lb' });
    await syncWithCloud(tablet);

    await launchAndSync(phone);

    expect(useHistoryStore.getState().sessions[0]).toMatchObject({ calories: 150, avgHeartRate: 132 });
    expect(useProfileStore.getState()).toMatchObject({ units: 'lb', weightKg: 62 });
  });

  test('shows full when iCloud refuses the upload of a written file', async () => {
    const [file] = await phone.platformCloud.listFiles();
    jest.spyOn(phone.platformCloud, 'listFiles').mockResolvedValue([{ ...file, isOverQuota: true }]);

    await syncWithCloud(phone);

    expect(useCloudStatusStore.getState().problem).toBe('full');
  });

  test('downloads nothing when nothing has changed', async () => {
    const readFile = jest.spyOn(phone.platformCloud, 'readFile');

    await launchAndSync(phone);

    expect(readFile).not.toHaveBeenCalled();
  });

  test('does not overwrite its own file before it is downloaded', async () => {
    phone.platformCloud.setMode('notDownloaded');
    await saveSession(createSession());

    await syncWithCloud(phone);

    expect(useCloudStatusStore.getState().problem).toBe('notDownloaded');
    expect((await readCloudFiles())[0].sessions).toHaveLength(1);
  });

  test('does not overwrite a file from a newer version', async () => {
    await phone.platformCloud.writeFile(getDeviceFileName(getDeviceId()), NEWER_FILE_TEXT);
    await saveSession(createSession());

    await syncWithCloud(phone);

    expect(useCloudStatusStore.getState().problem).toBe('newerVersion');
    expect(await readCloudFiles()).toEqual([JSON.parse(NEWER_FILE_TEXT)]);
  });

  test('merges the other files when one is damaged', async () => {
    await phone.platformCloud.writeFile('device-old.json', '{"format":"formcue-snapshot",');

    await installSyncedTablet();

    expect(listSessionIds()).toEqual(['from-phone', 'from-tablet']);
  });

  test('restores a quarantined month from its own file', async () => {
    const monthKey = (await phone.storage.getAllKeys()).find((key) => key.endsWith('2027-01'));
    await phone.storage.setItem(monthKey, '{');

    await launchAndSync(phone);

    expect(listSessionIds()).toEqual(['from-phone']);
  });

  describe('erasing all data', () => {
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
  });
});
