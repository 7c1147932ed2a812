import { z } from 'zod';

import { LANGUAGES } from '../i18n/languages';
import { BUILT_IN_BACKGROUND_IDS } from '../theme/backgrounds';
import { THEME_IDS } from '../theme/themes';
import { createPersistedStore } from './persistence/createPersistedStore';

const settingsSchema = z.object({
  overlay: z.boolean(),
  autoSaveVideo: z.boolean(),
  voice: z.boolean(),
  cameraPosition: z.enum(['front', 'back']),
  language: z.enum(['system', ...LANGUAGES]),
  theme: z.enum(['system', ...THEME_IDS]),
  background: z.enum(['none', 'photo', ...BUILT_IN_BACKGROUND_IDS]),
  /** The user's own photo. It is kept while another background is selected. */
  photoFileName: z.string().nullable(),
});

/** Preferences of this device. They are not synced. */
export const useSettingsStore = createPersistedStore('settings', settingsSchema, {
  overlay: true,
  autoSaveVideo: false,
  voice: true,
  cameraPosition: 'front',
  language: 'system',
  theme: 'midnight',
  background: 'none',
  photoFileName: null,
});
