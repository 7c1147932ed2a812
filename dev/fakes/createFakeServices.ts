import { createAccountFakes, type AccountFakes } from '../account/createAccountFakes';
import { createCameraSetFakes, type CameraSetFakes } from '../camera/createCameraSetFakes';
import { createDeviceFakes, type DeviceFakes } from '../devices/createDeviceFakes';
import { createIntegrationFakes, type IntegrationFakes } from '../integration/createIntegrationFakes';
import { createLanguageFakes, type LanguageFakes } from '../language/createLanguageFakes';
import { createProFakes, type ProFakes } from '../pro/createProFakes';
import { createSharingFakes, type SharingFakes } from '../sharing/createSharingFakes';
import { FakeStorage } from './FakeStorage';
import { FakeSystemSettings } from './FakeSystemSettings';

interface FakeServices
  extends AccountFakes, CameraSetFakes, DeviceFakes, IntegrationFakes, LanguageFakes, ProFakes, SharingFakes {
  storage: FakeStorage;
  systemSettings: FakeSystemSettings;
}

/** Returns in-memory services that need neither a phone nor a browser. */
export function createFakeServices(): FakeServices {
  return {
    storage: new FakeStorage(),
    systemSettings: new FakeSystemSettings(),
    ...createAccountFakes(),
    ...createCameraSetFakes(),
    ...createDeviceFakes(),
    ...createIntegrationFakes(),
    ...createLanguageFakes(),
    ...createProFakes(),
    ...createSharingFakes(),
  };
}
