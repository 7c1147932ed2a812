import { z } from 'zod';

import { createPersistedStore } from './persistence/createPersistedStore';

const deviceSettingsSchema = z.object({
  watch: z.boolean(),
  repTaps: z.boolean(),
  liveActivity: z.boolean(),
});

export const useDeviceSettingsStore = createPersistedStore('deviceSettings', deviceSettingsSchema, {
  watch: true,
  repTaps: true,
  liveActivity: true,
});
