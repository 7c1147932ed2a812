import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import type { Services } from '../services/types';
import { createCameraSetServices } from './createCameraSetServices';

export function createNativeServices(): Services {
  return {
    storage: AsyncStorage,
    systemSettings: { openAppSettings: () => Linking.openSettings() },
    ...createCameraSetServices(),
  };
}
