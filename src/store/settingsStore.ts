import { z } from 'zod';

import { LANGUAGES } from '../i18n/languages';
import { THEME_IDS } from '../theme/themes';
import { createPersistedStore } from './persistence/createPersistedStore';

const settingsSchema = z.object({
  overlay: z.boolean(),
  autoSaveVideo: z.boolean(),
  voice: z.boolean(),
  cameraPosition: z.enum(['front', 'back']),
  language: z.enum(['system', ...LANGUAGES]),
  theme: z.enum(['system', ...THEME_IDS]),
});

/** Preferences of this device. They are not synced. */
export const useSettingsStore = createPersistedStore('settings', settingsSchema, {
  overlay: true,
  autoSaveVideo: false,
  voice: true,
  cameraPosition: 'front',
  language: 'system',
  theme: 'midnight',
});
