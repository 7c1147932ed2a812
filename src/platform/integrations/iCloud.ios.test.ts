import { nativeICloud } from '../../../test/nativeModules/iCloud';
import { iCloud } from './iCloud';

const ITEM = { name: 'a.json', modifiedAtMs: 1000, isCurrent: true, isOverQuota: false };

beforeEach(() => jest.clearAllMocks());

test('lists a current file without downloading it', async () => {
  nativeICloud.listItems.mockResolvedValue([ITEM]);

  expect(await iCloud.listFiles()).toEqual([{ name: 'a.json', modifiedAtMs: 1000, isOverQuota: false }]);
  expect(nativeICloud.startDownload).not.toHaveBeenCalled();
});

test('lists an outdated file as not downloaded and starts its download', async () => {
  nativeICloud.listItems.mockResolvedValue([{ ...ITEM, isCurrent: false }]);

  expect(await iCloud.listFiles()).toMatchObject([{ modifiedAtMs: null }]);
  expect(nativeICloud.startDownload).toHaveBeenCalledWith('a.json');
});

test('reads a file', async () => {
  nativeICloud.readFile.mockImplementation(async (name) => `text of ${name}`);

  expect(await iCloud.readFile('a.json')).toBe('text of a.json');
});

test('reports signedOut instead of an empty list without an iCloud account', async () => {
  nativeICloud.openContainer.mockRejectedValueOnce({ code: 'ERR_SIGNED_OUT' });

  await expect(iCloud.listFiles()).rejects.toMatchObject({ problem: 'signedOut' });
});

test.each([
  ['signedOut', 'ERR_SIGNED_OUT'],
  ['full', 'ERR_DEVICE_FULL'],
  ['unreachable', 'ERR_UNEXPECTED'],
])('reports %s when a write fails with %s', async (problem, code) => {
  nativeICloud.writeFile.mockRejectedValue({ code });

  await expect(iCloud.writeFile('a.json', '{}')).rejects.toMatchObject({ problem });
});
