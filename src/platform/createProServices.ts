import { Appearance } from 'react-native';

import { storeBillingModule } from '../../modules/store-billing';
import type { ProServices } from '../services/proServices';
import { appIcons } from './appearance/appIcons';
import { backgroundPhotos } from './appearance/backgroundPhotos';
import { createStoreBilling } from './billing/createStoreBilling';

export function createProServices(): ProServices {
  return {
    billing: createStoreBilling(storeBillingModule),
    appIcons,
    backgroundPhotos,
    systemAppearance: Appearance,
  };
}
