import { Directory, File, Paths } from 'expo-file-system';

import type { VideoFiles } from '../../services/setVideo';

/** In the cache, which device backups leave out. */
const DIRECTORY_NAME = 'set-videos';

/** Call before each recording, because the system can purge the cache at any time. */
export function createVideoDirectory(): void {
  new Directory(Paths.cache, DIRECTORY_NAME).create({ idempotent: true });
}

export function getVideoFile(fileName: string): File {
  return new File(Paths.cache, DIRECTORY_NAME, fileName);
}

export const videoFiles: VideoFiles = {
  getFileUri: (fileName) => getVideoFile(fileName).uri,
  listFileNames() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },
  deleteFile(fileName) {
    const file = getVideoFile(fileName);
    if (file.exists) file.delete();
  },
};
