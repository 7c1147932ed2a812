import { z } from 'zod';

import { createId } from './createId';
import { createPersistedStore } from './persistence/createPersistedStore';

const deviceStore = createPersistedStore('device', z.object({ deviceId: z.string().nullable() }), {
  deviceId: null,
});

/** Returns this installation's random id, which is created on first use. */
export function getDeviceId(): string {
  const storedId = deviceStore.getState().deviceId;
  if (storedId) return storedId;
  const deviceId = createId();
  void deviceStore.saveState({ deviceId });
  return deviceId;
}
