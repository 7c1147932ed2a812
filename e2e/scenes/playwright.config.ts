import baseConfig from '../../playwright.config';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const TABLET = { width: 1180, height: 820 };
const PORTRAIT_TABLET = { width: 820, height: 1180 };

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
  ],
};
