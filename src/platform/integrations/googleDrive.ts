import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { CloudStorage, CloudStorageErrorCode, CloudStorageProvider } from 'react-native-cloud-storage';
import { z } from 'zod';

import {
  CloudError,
  type CloudFile,
  type CloudProblem,
  type PlatformCloud,
} from '../../services/platformCloud';

const APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
/** The library's default of 3 s is too short to upload years of history. */
const REQUEST_TIMEOUT_MS = 60_000;

/** The library converts a 401 during a file lookup, and throws any other response as an unexported class. */
const authenticationErrorSchema = z.union([
  z.object({ code: z.literal(CloudStorageErrorCode.AUTHENTICATION_FAILED) }),
  z.object({ status: z.literal(401) }),
]);
const httpErrorSchema = z.object({
  json: z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) }),
});

type DriveRequest<Result> = (drive: CloudStorage) => Promise<Result>;

function classifyError(error: unknown): CloudProblem {
  if (error instanceof CloudError) return error.problem;
  if (authenticationErrorSchema.safeParse(error).success) return 'signedOut';
  const reason = httpErrorSchema.safeParse(error).data?.json.error.errors.at(0)?.reason;
  if (reason === 'insufficientPermissions') return 'signedOut';
  return reason === 'storageQuotaExceeded' ? 'full' : 'unreachable';
}

function throwCloudError(error: unknown): never {
  throw new CloudError(classifyError(error), error);
}

async function getAccessToken(): Promise<string> {
  GoogleSignin.configure({ scopes: [APP_DATA_SCOPE] });
  if ((await GoogleSignin.signInSilently()).type !== 'success') throw new CloudError('signedOut');
  return (await GoogleSignin.getTokens()).accessToken;
}

function createDrive(accessToken: string): CloudStorage {
  return new CloudStorage(CloudStorageProvider.GoogleDrive, { accessToken, timeout: REQUEST_TIMEOUT_MS });
}

/** Play services can return an expired token from its cache, so a rejected token is replaced once. */
async function sendAuthorized<Result>(performRequest: DriveRequest<Result>): Promise<Result> {
  const accessToken = await getAccessToken();
  try {
    return await performRequest(createDrive(accessToken));
  } catch (error) {
    if (classifyError(error) !== 'signedOut') throw error;
    await GoogleSignin.clearCachedAccessToken(accessToken);
    return performRequest(createDrive(await getAccessToken()));
  }
}

function accessDrive<Result>(performRequest: DriveRequest<Result>): Promise<Result> {
  return sendAuthorized(performRequest).catch(throwCloudError);
}

async function chooseAccount(): Promise<void> {
  GoogleSignin.configure({ scopes: [APP_DATA_SCOPE] });
  // Without this, `signIn` reuses the last account and shows no chooser.
  await GoogleSignin.signOut();
  if ((await GoogleSignin.signIn()).type !== 'success') throw new CloudError('signedOut');
}

async function listAppDataFiles(drive: CloudStorage): Promise<CloudFile[]> {
  const names = await drive.readdir('/');
  return Promise.all(names.map(async (name) => ({ name, modifiedAtMs: (await drive.stat(name)).mtimeMs })));
}

/** Uses Drive's hidden app data directory. The scope gives no access to the user's own files. */
export const googleDrive: PlatformCloud = {
  provider: 'googleDrive',
  isAvailable: () => GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: false }).catch(() => false),
  signIn: () => chooseAccount().catch(throwCloudError),
  listFiles: () => accessDrive(listAppDataFiles),
  readFile: (name) => accessDrive((drive) => drive.readFile(name)),
  writeFile: (name, text) => accessDrive((drive) => drive.writeFile(name, text)),
  deleteFile: (name) => accessDrive((drive) => drive.unlink(name)),
};
