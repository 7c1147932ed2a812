import {
  installFirstPhone,
  installSyncedTablet,
  launchAndSync,
  listSessionIds,
  readCloudFiles,
} from '../../../test/cloudDevices';
import { createSession } from '../../../test/createSession';
import { getDeviceId } from '../deviceStore';
import { deleteSession, saveSession, useHistoryStore } from '../historyStore';
import { updateProfile, useProfileStore } from '../profileStore';
import { getDeviceFileName } from './cloudFiles';
import { enableCloudSync, syncWithCloud } from './cloudSync';
import { useCloudStatusStore, useCloudSyncStore } from './cloudSyncStore';

const NEWER_FILE_TEXT = '{"format":"formcue-snapshot","schemaVersion":99}';

let phone;

beforeEach(async () => {
  phone = await installFirstPhone();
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
});
