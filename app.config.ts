import type { ExpoConfig } from 'expo/config';

import { createLocalesConfig, SOURCE_STRINGS, STRINGS_BY_LANGUAGE } from './plugins/nativeStrings';

const APP_ID = 'app.formcue';
const SCHEME = 'formcue';
const BACKGROUND_COLOR = '#0A0E13';
const ACCENT_COLOR = '#06B6D4';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS URL in a release build, got ${apiUrl}`);
}

/** Invite links open the app only over HTTPS, so a development build claims no host. */
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];
const LINK_FILTER = { action: 'VIEW', category: ['BROWSABLE', 'DEFAULT'] };

/** Returns the images that scripts/generateIcons.ts renders for the icon `name`. */
function createIconConfig(name: string): { name: string; ios: string; android: Record<string, string> } {
  const basePath = `./assets/images/icon-${name.toLowerCase()}`;
  return {
    name,
    ios: `${basePath}.png`,
    android: {
      foregroundImage: `${basePath}-foreground.png`,
      monochromeImage: `${basePath}-foreground.png`,
      backgroundImage: `${basePath}-background.png`,
    },
  };
}

const primaryIcon = createIconConfig('Midnight');

const config: ExpoConfig = {
  name: 'Formcue',
  slug: 'formcue',
  scheme: SCHEME,
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: primaryIcon.ios,
  backgroundColor: BACKGROUND_COLOR,
  userInterfaceStyle: 'automatic',
  locales: createLocalesConfig(),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    appleTeamId: process.env.APPLE_TEAM_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    infoPlist: { ...SOURCE_STRINGS.permissions },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: primaryIcon.android,
    // An alternate icon's activity alias copies these filters, but not the one that `scheme` adds.
    intentFilters: [
      { ...LINK_FILTER, data: [{ scheme: SCHEME }] },
      ...linkHosts.map((host) => ({
        ...LINK_FILTER,
        autoVerify: true,
        data: [{ scheme: 'https', host, pathPrefix: '/invite/' }],
      })),
    ],
    permissions: [
      'android.permission.CAMERA',
      // Without it expo-sensors samples the accelerometer at 5 Hz from Android 12.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Plugins modify native files in reverse order, and expo-build-properties would undo this one's Podfile properties.
    './plugins/withIntegrations',
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      { image: primaryIcon.android.foregroundImage, imageWidth: 240, backgroundColor: BACKGROUND_COLOR },
    ],
    ['react-native-fast-tflite', { enableCoreMLDelegate: true, enableAndroidGpuLibraries: true }],
    'expo-asset',
    'expo-font',
    // `supportsRTL` stays unset: it would reset the direction to the device's at every launch.
    ['expo-localization', { supportedLocales: Object.keys(STRINGS_BY_LANGUAGE) }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sharing',
    'expo-status-bar',
    'expo-video',
    'expo-sensors',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-media-library', { granularPermissions: [] }],
    ['expo-image-picker', { microphonePermission: false }],
    './plugins/withAlternateIconScope',
    ['expo-alternate-app-icons', ['Daylight', 'Cobalt', 'Ember', 'Gold'].map(createIconConfig)],
    './plugins/withAsyncStorageSize',
    './plugins/withWidgets',
    './plugins/withWearApp',
    './plugins/withAppleWatchApp',
  ],
};

export default config;
