const {
  AndroidConfig,
  withAndroidManifest,
  withInfoPlist,
  withPlugins,
  withPodfileProperties,
  withStringsXml,
} = require('expo/config-plugins');

const { ANDROID_FIREBASE_FILE, IOS_FIREBASE_FILE, hasFirebaseFiles } = require('./firebaseFiles');

const HEALTH_CONNECT_PERMISSIONS = [
  'android.permission.health.WRITE_EXERCISE',
  'android.permission.health.WRITE_ACTIVE_CALORIES_BURNED',
];

/** Sets the page that modules/health-rationale opens. A development build has no server address at build time. */
function withPrivacyPolicyUrl(config) {
  const url = new URL('/privacy', process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000').href;
  const item = AndroidConfig.Resources.buildResourceItem({
    name: 'privacy_policy_url',
    value: url,
    translatable: false,
  });
  return withStringsXml(config, (stringsConfig) => {
    stringsConfig.modResults = AndroidConfig.Strings.setStringItem([item], stringsConfig.modResults);
    return stringsConfig;
  });
}

/** Firebase's Swift pods need `use_frameworks!`, under which its React Native pods must stay static libraries. */
function withStaticFrameworks(config) {
  return withPodfileProperties(config, (podfileConfig) => {
    podfileConfig.modResults['ios.useFrameworks'] = 'static';
    podfileConfig.modResults['ios.forceStaticLinking'] = JSON.stringify(['RNFBApp', 'RNFBCrashlytics']);
    return podfileConfig;
  });
}

/**
 * By default, Crashlytics uploads an event for every app session, and the Firebase Messaging library of
 * expo-notifications registers an Android device even while crash reports are off.
 */
function withoutUsageData(config) {
  const iosConfig = withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.FirebaseSessionsEnabled = false;
    return plistConfig;
  });
  return withAndroidManifest(iosConfig, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    for (const name of ['firebase_sessions_enabled', 'firebase_messaging_auto_init_enabled'])
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    return manifestConfig;
  });
}

function withCrashlytics(config) {
  if (!hasFirebaseFiles()) return config;
  const firebaseConfig = {
    ...config,
    ios: { ...config.ios, googleServicesFile: IOS_FIREBASE_FILE },
    android: { ...config.android, googleServicesFile: ANDROID_FIREBASE_FILE },
    extra: { ...config.extra, hasFirebase: true },
  };
  return withPlugins(firebaseConfig, [
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    withStaticFrameworks,
    withoutUsageData,
  ]);
}

/** Adds what the health store, platform cloud sync and crash reports need. */
module.exports = function withIntegrations(config) {
  const { NSHealthShareUsageDescription, NSHealthUpdateUsageDescription } = config.ios.infoPlist;
  return withPlugins(config, [
    [
      '@kingstinct/react-native-healthkit',
      { background: false, NSHealthShareUsageDescription, NSHealthUpdateUsageDescription },
    ],
    [AndroidConfig.Permissions.withPermissions, HEALTH_CONNECT_PERMISSIONS],
    withPrivacyPolicyUrl,
    // Adds the entitlements that modules/icloud-files needs.
    'react-native-cloud-storage',
    withCrashlytics,
  ]);
};
