/** Generates both native projects in a temporary copy, and checks what they would ship. */
import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { before, describe, test } from 'node:test';

import { SOURCE_STRINGS } from '../../plugins/nativeStrings';
import { defineAndroidChecks, listForbiddenPermissions } from './androidChecks';
import { defineIosChecks } from './iosChecks';
import { assertIncludesAll, PrebuiltProject } from './PrebuiltProject';

const PLATFORMS = ['ios', 'android'] as const;
const FIREBASE_PACKAGES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
const SHARED_PACKAGES = [
  '@expo/ui',
  'expo-notifications',
  'react-native-fast-tflite',
  'react-native-vision-camera',
];

const LINKED_PACKAGES = {
  ios: [
    '@kingstinct/react-native-healthkit',
    '@react-native-ai/apple',
    'expo-widgets',
    'react-native-watch-connectivity',
  ],
  android: [
    '@react-native-google-signin/google-signin',
    'react-native-android-widget',
    'react-native-cloud-storage',
    'react-native-health-connect',
  ],
};

const UNLINKED_PACKAGES = {
  ios: ['@react-native-google-signin/google-signin'],
  // expo-widgets brings WorkManager classes that duplicate those of react-native-android-widget.
  android: ['expo-widgets', 'react-native-watch-connectivity'],
};

const OPTIONAL_FILES = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': '<plist version="1.0"><dict/></plist>',
  // A language whose every string is its key with a prefix and characters that need escaping.
  'src/i18n/locales/eo/native.json': JSON.stringify(SOURCE_STRINGS, (key, value) =>
    typeof value === 'string' ? `eo's "${key}"` : value,
  ),
};

const TRANSLATED_KEYS_BY_FILE = {
  'ios/Formcue/Supporting/eo.lproj/InfoPlist.strings': 'NSCameraUsageDescription',
  'ios/ExpoWidgetsTarget/Localizable.xcstrings': 'calories_title',
  'targets/watch/InfoPlist.xcstrings': 'NSHealthShareUsageDescription',
  'targets/watch/Localizable.xcstrings': 'idle_title',
  'android/app/src/main/res/values-b+eo/strings.xml': 'calories_title',
  'android/wear/src/main/res/values-b+eo/strings.xml': 'idle_title',
};

const project = new PrebuiltProject();

function listStringKeys(language: string): string[] {
  const sections: object[] = Object.values(
    JSON.parse(project.readText(`src/i18n/locales/${language}/native.json`)),
  );
  return sections.flatMap(Object.keys).sort();
}

test('every language has every native string', () => {
  for (const entry of readdirSync('src/i18n/locales', { withFileTypes: true }))
    if (entry.isDirectory()) assert.deepEqual(listStringKeys(entry.name), listStringKeys('en'));
});

describe('the repository as it is', () => {
  before(() => project.runPrebuild());

  for (const platform of PLATFORMS)
    describe(platform, () => {
      test('links its local modules and libraries', () => {
        const localModules = readdirSync('modules').filter((name) =>
          existsSync(`modules/${name}/${platform}`),
        );
        const expectedNames = [...localModules, ...SHARED_PACKAGES, ...LINKED_PACKAGES[platform]];
        assertIncludesAll([...project.linkedPackages[platform].keys()], expectedNames);
      });

      test("links neither Firebase nor the other platform's libraries", () => {
        const linkedPackages = project.linkedPackages[platform];
        const names = [...FIREBASE_PACKAGES, ...UNLINKED_PACKAGES[platform]];
        assert.deepEqual(
          names.filter((name) => linkedPackages.has(name)),
          [],
        );
      });

      if (platform === 'ios') defineIosChecks(project);
      else defineAndroidChecks(project);
    });

  test('does not initialize Firebase', () => {
    assert.doesNotMatch(project.readText('ios/Formcue/AppDelegate.swift'), /Firebase/);
    assert.doesNotMatch(project.readText('android/app/build.gradle'), /google-services|crashlytics/);
  });
});

describe('with Firebase files and another language', () => {
  before(() => project.runPrebuild(OPTIONAL_FILES));

  for (const platform of PLATFORMS)
    test(`links Crashlytics on ${platform}`, () => {
      assertIncludesAll([...project.linkedPackages[platform].keys()], FIREBASE_PACKAGES);
    });

  test('initializes Firebase', () => {
    assertIncludesAll(project.readText('ios/Formcue/AppDelegate.swift'), ['FirebaseApp.configure()']);
    assertIncludesAll(project.readText('android/app/build.gradle'), ['google-services', 'crashlytics']);
  });

  test('sends Firebase no session event or push token', () => {
    assert.match(project.readText('ios/Formcue/Info.plist'), /FirebaseSessionsEnabled<\/key>\s*<false\/>/);
    assertIncludesAll(project.readText('android/app/src/main/AndroidManifest.xml'), [
      '"firebase_sessions_enabled" android:value="false"',
      '"firebase_messaging_auto_init_enabled" android:value="false"',
    ]);
  });

  test("builds the static frameworks that Firebase's pods need", () => {
    assert.equal(JSON.parse(project.readText('ios/Podfile.properties.json'))['ios.useFrameworks'], 'static');
  });

  test('requests no microphone, location or media-read permission', () => {
    assert.deepEqual(listForbiddenPermissions(project), []);
  });

  for (const [filePath, key] of Object.entries(TRANSLATED_KEYS_BY_FILE))
    test(`translates ${filePath}`, () => assertIncludesAll(project.readText(filePath), [`s \\"${key}\\"`]));
});
