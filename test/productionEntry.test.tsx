/** Boots index.ts with the production adapters. Only what needs native code is replaced. */
import './nativeModules/appleLanguageModel';
import './nativeModules/devices';
import './nativeModules/googleSignIn';
import './nativeModules/healthConnect';
import './nativeModules/healthKit';
import './nativeModules/iCloud';
import './nativeModules/notifications';

import { readdirSync, readFileSync } from 'node:fs';
import { relative } from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { AppRegistry, Platform } from 'react-native';

import { navigationRef } from '../src/navigation/navigationRef';
import { ROUTE_ENTRIES } from '../src/navigation/routes';
import { loadPoseModels } from '../src/platform/camera/poseModels';
import { finishOnboarding } from '../src/store/onboardingStore';

jest.mock('../src/platform/camera/poseModels', () => ({ loadPoseModels: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: jest.fn() }));
jest.mock('expo-network/build/ExpoNetwork', () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addListener: () => ({ remove() {} }),
}));
// These libraries create native objects on import, and the app calls none of them at launch.
jest.mock('expo-audio', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('react-native-fast-tflite', () => ({}));
jest.mock('react-native-vision-camera', () => ({ CommonResolutions: {} }));

const LAUNCH_TIMEOUT_MS = 25_000;

/** Returns the names that this platform's Swift or Kotlin modules declare. */
function listLocalModuleNames() {
  return readdirSync('modules', { recursive: true })
    .filter((filePath) => filePath.endsWith(Platform.OS === 'ios' ? 'Module.swift' : 'Module.kt'))
    .map((filePath) => readFileSync(`modules/${filePath}`, 'utf8').match(/\bName\("(\w+)"\)/)[1]);
}

Object.assign(globalThis.expo.modules, {
  ExpoAlternateAppIcons: { supportsAlternateIcons: true, getAppIconName: () => null },
  StoreBilling: { getPurchases: async () => [], addListener: () => ({ remove() {} }) },
});
for (const name of listLocalModuleNames()) globalThis.expo.modules[name] ??= {};

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../index');

function launchApp(url = null) {
  getLinkingURL.mockReturnValue(url);
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  const RootComponent = getRootComponent();
  render(<RootComponent />);
}

const waitForLaunch = (assertion) => waitFor(assertion, { timeout: LAUNCH_TIMEOUT_MS });

/** The modules that were evaluated by the time a returning user saw Home. */
let launchModulePaths;

beforeAll(async () => {
  const onboarding = { schemaVersion: 1, data: { isFinished: true, quizAnswers: null } };
  await AsyncStorage.setItem('onboarding', JSON.stringify(onboarding));
  launchApp();
  await waitForLaunch(() => screen.getByLabelText('Free workout'));
  launchModulePaths = Object.keys(require.cache).map((modulePath) => relative('.', modulePath));
  screen.unmount();
});

beforeEach(() => AsyncStorage.clear());

test.each([
  ['three', /node_modules\/(three|@react-three)\//],
  ['the demonstration player', /^src\/components\/demonstration\//],
  ['the demonstration solver and its movements', /^src\/domain\/demonstration\/(movements|solver)\//],
  ['unused languages', /^src\/i18n\/locales\/(?!en\/)/],
  ['screens other than Home', /^src\/screens\/(?!home\/)/],
])('launch does not evaluate %s', (_description, pathPattern) => {
  expect(launchModulePaths.filter((modulePath) => pathPattern.test(modulePath))).toEqual([]);
});

test('launch does not load the pose models', () => {
  expect(loadPoseModels).not.toHaveBeenCalled();
});

test('launch registers every persisted store', () => {
  const storePaths = readdirSync('src', { recursive: true })
    .map((filePath) => `src/${filePath}`)
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .filter((filePath) => readFileSync(filePath, 'utf8').includes('= createPersistedStore('));

  expect(launchModulePaths).toEqual(expect.arrayContaining(storePaths));
});

test.each(ROUTE_ENTRIES)('the route %s loads its screen', (_name, { getComponent }) => {
  expect(typeof getComponent()).toBe('function');
});

test('shows onboarding on a new installation', async () => {
  launchApp();

  await waitForLaunch(() => expect(screen.getByText('Get started')).toBeOnTheScreen());
});

test.each([
  ['formcue://', 'Home'],
  ['formcue://programs', 'Programs'],
  ['formcue://progress', 'Progress'],
])("opens a widget's link %s on %s", async (url, routeName) => {
  launchApp();
  await waitForLaunch(() => screen.getByText('Get started'));
  await act(() => finishOnboarding());
  screen.unmount();

  launchApp(url);

  await waitForLaunch(() => expect(navigationRef.current?.getCurrentRoute()?.name).toBe(routeName));
});
