import { iCloudFilesModule, type ICloudItem } from '../../../modules/icloud-files';
import {
  CloudError,
  type CloudFile,
  type CloudProblem,
  type PlatformCloud,
} from '../../services/platformCloud';

const PROBLEMS_BY_CODE: Partial<Record<string, CloudProblem>> = {
  ERR_SIGNED_OUT: 'signedOut',
  ERR_DEVICE_FULL: 'full',
};

function throwCloudError(error: { code: string }): never {
  throw new CloudError(PROBLEMS_BY_CODE[error.code] ?? 'unreachable', error);
}

function convertItem({ name, modifiedAtMs, isCurrent, isOverQuota }: ICloudItem): CloudFile {
  return { name, modifiedAtMs: isCurrent ? modifiedAtMs : null, isOverQuota };
}

async function listAndDownloadFiles(): Promise<CloudFile[]> {
  await iCloudFilesModule.openContainer();
  const items = await iCloudFilesModule.listItems();
  for (const { name, isCurrent } of items) if (!isCurrent) await iCloudFilesModule.startDownload(name);
  return items.map(convertItem);
}

export const iCloud: PlatformCloud = {
  provider: 'iCloud',
  isAvailable: async () => true,
  // Only the Settings app can sign in to iCloud.
  signIn: () => iCloudFilesModule.openContainer().catch(throwCloudError),
  listFiles: () => listAndDownloadFiles().catch(throwCloudError),
  readFile: (name) => iCloudFilesModule.readFile(name).catch(throwCloudError),
  writeFile: (name, text) => iCloudFilesModule.writeFile(name, text).catch(throwCloudError),
  deleteFile: (name) => iCloudFilesModule.deleteFile(name).catch(throwCloudError),
};
