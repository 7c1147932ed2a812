/** Boots index.ts with the production adapters. Only what needs native code is replaced. */
import './nativeModules/appleLanguageModel';
import './nativeModules/devices';
import './nativeModules/googleSignIn';
import './nativeModules/healthConnect';
import './nativeModules/healthKit';
import './nativeModules/iCloud';
import './nativeModules/notifications';

import { readdirSync, readFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { AppRegistry, Platform } from 'react-native';

import { navigationRef } from '../src/navigation/navigationRef';
import { finishOnboarding } from '../src/store/onboardingStore';

jest.mock('@mediapipe/pose/pose_landmark_full.tflite', () => 1);
jest.mock('@mediapipe/pose/pose_landmark_lite.tflite', () => 2);
jest.mock('@mediapipe/pose/pose_solution_packed_assets.data', () => 3);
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

beforeEach(() => AsyncStorage.clear());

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
