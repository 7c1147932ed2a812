import { getDeviceId } from '../../src/store/deviceStore';
import { createIndexedDbStorage } from '../createIndexedDbStorage';
import { exposeToTests } from '../exposeToTests';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createIntegrationFakes, type IntegrationFakes } from './createIntegrationFakes';
import { FakePlatformCloud } from './FakePlatformCloud';

export function createBrowserIntegrationServices(): IntegrationFakes {
  exposeToTests({ getDeviceId });
  return {
    ...createIntegrationFakes(),
    // A separate database persists the files across a reload and an erase of the app's storage.
    platformCloud: new FakePlatformCloud(createIndexedDbStorage('fake-cloud-files')),
    TimePicker: BrowserTimePicker,
  };
}
