import type { AccountServices } from './accountServices';
import type { CameraSetServices } from './cameraSetServices';
import type { DeviceServices } from './deviceServices';
import type { IntegrationServices } from './integrationServices';
import type { LanguageServices } from './languageServices';
import type { SystemSettings } from './permissions';
import type { ProServices } from './proServices';
import type { SharingServices } from './sharingServices';
import type { KeyValueStorage } from './storage';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Services
  extends
    AccountServices,
    CameraSetServices,
    DeviceServices,
    IntegrationServices,
    LanguageServices,
    ProServices,
    SharingServices {
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
}
