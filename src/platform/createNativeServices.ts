import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import type { Services } from '../services/types';
import { createAccountServices } from './createAccountServices';
import { createCameraSetServices } from './createCameraSetServices';
import { createDeviceServices } from './createDeviceServices';
import { createIntegrationServices } from './createIntegrationServices';
import { createLanguageServices } from './createLanguageServices';
import { createProServices } from './createProServices';
import { createSharingServices } from './createSharingServices';

export function createNativeServices(): Services {
  return {
    storage: AsyncStorage,
    systemSettings: { openAppSettings: () => Linking.openSettings() },
    ...createAccountServices(),
    ...createCameraSetServices(),
    ...createDeviceServices(),
    ...createIntegrationServices(),
    ...createLanguageServices(),
    ...createProServices(),
    ...createSharingServices(),
  };
}
