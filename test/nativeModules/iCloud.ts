/** Import this before react-native-cloud-storage, which looks its native module up when it loads. */
import { NativeModules } from 'react-native';

export const nativeICloud = {
  isCloudAvailable: jest.fn(),
  listFiles: jest.fn(),
  statFile: jest.fn(),
  triggerSync: jest.fn(),
  fileExists: jest.fn(),
  readFile: jest.fn(),
  createFile: jest.fn(),
  deleteFile: jest.fn(),
};

NativeModules.CloudStorageCloudKit = nativeICloud;
