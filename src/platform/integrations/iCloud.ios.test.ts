import { nativeICloud } from '../../../test/nativeModules/iCloud';
import { iCloud } from './iCloud';

const { CloudStorageErrorCode } = jest.requireActual('react-native-cloud-storage');

beforeEach(() => {
  jest.resetAllMocks();
  nativeICloud.isCloudAvailable.mockResolvedValue(true);
  nativeICloud.listFiles.mockResolvedValue(['a.json']);
  nativeICloud.statFile.mockResolvedValue({ mtimeMs: 1000 });
});

test('writes to the hidden part of the container', async () => {
  await iCloud.writeFile('a.json', '{}');

  expect(nativeICloud.createFile).toHaveBeenCalledWith('a.json', '{}', 'app_data', true);
});

test('reads a file', async () => {
  nativeICloud.readFile.mockImplementation(async (path, scope) => `${scope}/${path}`);

  expect(await iCloud.readFile('a.json')).toBe('app_data/a.json');
});

test('lists a new file that iCloud does not track yet', async () => {
  nativeICloud.triggerSync.mockRejectedValue({ code: CloudStorageErrorCode.FILE_NOT_DOWNLOADABLE });

  expect(await iCloud.listFiles()).toEqual([{ name: 'a.json', modifiedAtMs: 1000 }]);
});

test('lists a placeholder under its real name and starts its download', async () => {
  nativeICloud.listFiles.mockResolvedValue(['.b.json.icloud']);

  expect(await iCloud.listFiles()).toEqual([{ name: 'b.json', modifiedAtMs: null }]);
  expect(nativeICloud.triggerSync).toHaveBeenCalledWith('.b.json.icloud', 'app_data');
});

test.each([
  [true, 'b.json'],
  [false, '.b.json.icloud'],
])('deletes a file with isDownloaded=%s at %s', async (isDownloaded, expectedPath) => {
  nativeICloud.fileExists.mockResolvedValue(isDownloaded);

  await iCloud.deleteFile('b.json');

  expect(nativeICloud.deleteFile).toHaveBeenCalledWith(expectedPath, 'app_data');
});

test('reports signedOut without an iCloud account', async () => {
  nativeICloud.isCloudAvailable.mockResolvedValue(false);

  await expect(iCloud.listFiles()).rejects.toMatchObject({ problem: 'signedOut' });
});

test.each([
  ['signedOut', 'DIRECTORY_NOT_FOUND'],
  ['full', 'WRITE_ERROR'],
  ['unreachable', 'UNKNOWN'],
])('reports %s for %s', async (problem, codeName) => {
  nativeICloud.createFile.mockRejectedValue({ code: CloudStorageErrorCode[codeName] });

  await expect(iCloud.writeFile('a.json', '{}')).rejects.toMatchObject({ problem });
});
