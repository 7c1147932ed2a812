import { createCameraSetFakes, type CameraSetFakes } from '../camera/createCameraSetFakes';
import { FakeStorage } from './FakeStorage';
import { FakeSystemSettings } from './FakeSystemSettings';

export interface FakeServices extends CameraSetFakes {
  storage: FakeStorage;
  systemSettings: FakeSystemSettings;
}

/** Returns in-memory services that need neither a phone nor a browser. */
export function createFakeServices(): FakeServices {
  return { storage: new FakeStorage(), systemSettings: new FakeSystemSettings(), ...createCameraSetFakes() };
}
