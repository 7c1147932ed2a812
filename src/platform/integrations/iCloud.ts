import { CloudStorage, CloudStorageError, CloudStorageErrorCode } from 'react-native-cloud-storage';

import {
  CloudError,
  type CloudFile,
  type CloudProblem,
  type PlatformCloud,
} from '../../services/platformCloud';

/** iOS lists a file that it has not downloaded as `.<name>.icloud`. */
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

function classifyError(error: unknown): CloudProblem {
  const code = error instanceof CloudStorageError ? error.code : null;
  // The container is missing when iCloud Drive is switched off for this app.
  if (code === CloudStorageErrorCode.DIRECTORY_NOT_FOUND) return 'signedOut';
  return code === CloudStorageErrorCode.WRITE_ERROR ? 'full' : 'unreachable';
}

async function assertSignedIn(): Promise<void> {
  if (!(await CloudStorage.isCloudAvailable())) throw new CloudError('signedOut');
}

async function accessContainer<Result>(performRequest: () => Promise<Result>): Promise<Result> {
  await assertSignedIn();
  try {
    return await performRequest();
  } catch (error) {
    throw new CloudError(classifyError(error), error);
  }
}

async function inspectEntry(entryName: string): Promise<CloudFile> {
  // This rejects for a new local file that iCloud does not track yet, which needs no download.
  await CloudStorage.triggerSync(entryName).catch(() => undefined);
  const remoteName = PLACEHOLDER_PATTERN.exec(entryName)?.[1];
  if (remoteName) return { name: remoteName, modifiedAtMs: null };
  return { name: entryName, modifiedAtMs: (await CloudStorage.stat(entryName)).mtimeMs };
}

/** On iOS the library's default instance uses the root of the app's container, which Files does not show. */
export const iCloud: PlatformCloud = {
  provider: 'iCloud',
  isAvailable: async () => true,
  // Only the Settings app can sign in to iCloud.
  signIn: assertSignedIn,
  listFiles: () =>
    accessContainer(async () => Promise.all((await CloudStorage.readdir('/')).map(inspectEntry))),
  readFile: (name) => accessContainer(() => CloudStorage.readFile(name)),
  writeFile: (name, text) => accessContainer(() => CloudStorage.writeFile(name, text)),
  deleteFile: (name) =>
    accessContainer(async () =>
      CloudStorage.unlink((await CloudStorage.exists(name)) ? name : `.${name}.icloud`),
    ),
};
