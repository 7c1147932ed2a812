import { createStore, del, get, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/services/storage';
import { getDeviceId } from '../../src/store/deviceStore';
import { exposeToTests } from '../exposeToTests';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createIntegrationFakes, type IntegrationFakes } from './createIntegrationFakes';
import { FakePlatformCloud } from './FakePlatformCloud';

/** Uses a database of its own, so that the cloud's files outlive a reload and an erase of the app's storage. */
function createCloudFileStorage(): KeyValueStorage {
  const database = createStore('fake-platform-cloud', 'files');
  return {
    getAllKeys: () => keys<string>(database),
    getItem: async (key) => (await get<string>(key, database)) ?? null,
    setItem: (key, value) => set(key, value, database),
    removeItem: (key) => del(key, database),
  };
}

export function createBrowserIntegrationServices(): IntegrationFakes {
  exposeToTests({ getDeviceId });
  return {
    ...createIntegrationFakes(),
    platformCloud: new FakePlatformCloud(createCloudFileStorage()),
    TimePicker: BrowserTimePicker,
  };
}
