import type { Services } from '../src/services/types';
import { createBrowserAccountServices } from './account/createBrowserAccountServices';
import { createBrowserCameraSetServices } from './camera/createBrowserCameraSetServices';
import { createIndexedDbStorage } from './createIndexedDbStorage';
import { createBrowserDeviceServices } from './devices/createBrowserDeviceServices';
import { createBrowserIntegrationServices } from './integration/createBrowserIntegrationServices';
import { createBrowserLanguageServices } from './language/createBrowserLanguageServices';
import { emulateFontScale } from './language/emulateFontScale';
import { createBrowserProServices } from './pro/createBrowserProServices';
import { createBrowserSharingServices } from './sharing/createBrowserSharingServices';
import { exposeToTests } from './exposeToTests';
import { FakeSystemSettings } from './fakes/FakeSystemSettings';

/** react-native-web ignores `thumbColor` while a switch is on. */
const SWITCH_THUMB_STYLE = '<style>div:has(+ input[role="switch"]) { background: white !important; }</style>';

export function createBrowserServices(): Services {
  document.head.insertAdjacentHTML('beforeend', SWITCH_THUMB_STYLE);
  emulateFontScale();
  const services = {
    systemSettings: new FakeSystemSettings(),
    ...createBrowserAccountServices(),
    ...createBrowserCameraSetServices(),
    ...createBrowserDeviceServices(),
    ...createBrowserIntegrationServices(),
    ...createBrowserLanguageServices(),
    ...createBrowserProServices(),
    ...createBrowserSharingServices(),
    // AsyncStorage's browser build uses localStorage, whose 5 MB cannot hold ten years of history.
    storage: createIndexedDbStorage('keyval-store'),
  };
  exposeToTests({ services });
  return services;
}
