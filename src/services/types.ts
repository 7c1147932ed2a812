import type { CameraSetServices } from './cameraSetServices';
import type { SystemSettings } from './permissions';
import type { KeyValueStorage } from './storage';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Services extends CameraSetServices {
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
}
