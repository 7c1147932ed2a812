import baseConfig from '../../playwright.config';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const SPLIT_VIEW = { width: 507, height: 820 };
const TABLET = { width: 1180, height: 820 };
const PORTRAIT_TABLET = { width: 820, height: 1180 };

/** Presets a device setting that dev/language reads from localStorage. */
function createStorageState(name, value) {
  return { cookies: [], origins: [{ origin: baseConfig.use.baseURL, localStorage: [{ name, value }] }] };
}

/** Saves the reload of an Arabic device's first launch. */
const RIGHT_TO_LEFT = createStorageState('dev.layoutDirection', 'rtl');

export default {
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  projects: [
    { name: 'phone-dark', use: { viewport: PHONE } },
    { name: 'phone-light', use: { viewport: PHONE, themeId: 'daylight' } },
    { name: 'phone-cobalt', use: { viewport: PHONE, themeId: 'cobalt' } },
    { name: 'phone-ember', use: { viewport: PHONE, themeId: 'ember' } },
    { name: 'phone-sage', use: { viewport: PHONE, themeId: 'sage' } },
    { name: 'small-phone', use: { viewport: SMALL_PHONE } },
    { name: 'tablet-dark', use: { viewport: TABLET } },
    { name: 'tablet-light', use: { viewport: PORTRAIT_TABLET, themeId: 'daylight' } },
    { name: 'split-view', use: { viewport: SPLIT_VIEW } },
    // Egypt writes Arabic-Indic digits, and the Emirates Latin ones.
    { name: 'arabic-phone', use: { viewport: PHONE, locale: 'ar-EG', storageState: RIGHT_TO_LEFT } },
    { name: 'arabic-tablet', use: { viewport: TABLET, locale: 'ar-AE', storageState: RIGHT_TO_LEFT } },
    { name: 'german-small-phone', use: { viewport: SMALL_PHONE, locale: 'de-DE' } },
    { name: 'german-tablet', use: { viewport: PORTRAIT_TABLET, locale: 'de-DE' } },
    { name: 'japanese-phone', use: { viewport: PHONE, locale: 'ja-JP' } },
    { name: 'hindi-phone', use: { viewport: PHONE, locale: 'hi-IN' } },
    { name: 'spanish-phone', use: { viewport: PHONE, locale: 'es-ES' } },
    { name: 'large-text', use: { viewport: PHONE, storageState: createStorageState('dev.fontScale', '2') } },
  ],
};
