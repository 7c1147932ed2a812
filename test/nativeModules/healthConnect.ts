/** Import this before the Health Connect library, which looks its native module up when it loads. */
import { NativeModules } from 'react-native';

export const nativeHealthConnect = {
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  getGrantedPermissions: jest.fn(),
  requestPermission: jest.fn(),
  insertRecords: jest.fn(),
  deleteRecordsByUuids: jest.fn(),
};

NativeModules.HealthConnect = nativeHealthConnect;
