import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.formcue';
const SCHEME = 'formcue';
const BACKGROUND_COLOR = '#0A0E13';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS URL in a release build, got ${apiUrl}`);
}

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
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSCameraUsageDescription:
        'Formcue uses the camera to count your reps and check your form. Video never leaves your phone.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: primaryIcon.android,
    // An alternate icon's activity alias copies these filters, but not the one that `scheme` adds.
    intentFilters: [{ action: 'VIEW', category: ['BROWSABLE', 'DEFAULT'], data: [{ scheme: SCHEME }] }],
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECORD_AUDIO',
    ],
  },
  plugins: [
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      { image: primaryIcon.android.foregroundImage, imageWidth: 240, backgroundColor: BACKGROUND_COLOR },
    ],
    ['react-native-fast-tflite', { enableCoreMLDelegate: true, enableAndroidGpuLibraries: true }],
    'expo-asset',
    'expo-font',
    'expo-notifications',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sharing',
    'expo-status-bar',
    'expo-video',
    [
      'expo-sensors',
      {
        motionPermission:
          'Formcue uses motion to correct for a tilted phone and to pause counting while the phone moves.',
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-media-library',
      {
        granularPermissions: [],
        savePhotosPermission: 'Formcue adds the set videos that you choose to save to your photo library.',
      },
    ],
    [
      'expo-image-picker',
      {
        microphonePermission: false,
        photosPermission: 'Formcue shows the photo that you choose as its background.',
      },
    ],
    ['expo-alternate-app-icons', ['Daylight', 'Cobalt', 'Ember', 'Gold'].map(createIconConfig)],
    './plugins/withAsyncStorageSize',
  ],
};

export default config;
