import { setImmediate as flushPromises } from 'node:timers/promises';

const PRIVATE_MESSAGE = 'Invalid email=sam@example.com';

/** Loads the adapter and the real Firebase library afresh, as a launch does. */
function launchReporter({ hasFirebase = true, isEnabled = true } = {}) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { hasFirebase } } }));
  const defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  const nativeCrashlytics = {
    isCrashlyticsCollectionEnabled: isEnabled,
    isErrorGenerationOnJSCrashEnabled: true,
    setAttribute: jest.fn(async () => null),
    recordErrorPromise: jest.fn(async () => null),
    crashWithStackPromise: jest.fn(async () => null),
    deleteUnsentReports: jest.fn(async () => null),
    setCrashlyticsCollectionEnabled: jest.fn(async () => null),
  };
  if (hasFirebase)
    Object.assign(jest.requireActual('react-native').NativeModules, {
      NativeRNFBTurboCrashlytics: nativeCrashlytics,
      NativeRNFBTurboApp: {
        NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
        addListener() {},
        removeListeners() {},
      },
    });
  const reporter = jest.requireActual('./createCrashReporter').createCrashReporter();
  return { reporter, nativeCrashlytics, defaultHandler };
}

test('is unavailable in a build without Firebase', () => {
  const { reporter } = launchReporter({ hasFirebase: false });

  expect(reporter.isAvailable).toBe(false);
});

test('reports a non-fatal error with its source and stack', async () => {
  const { reporter, nativeCrashlytics } = launchReporter();

  reporter.reportError(new TypeError(PRIVATE_MESSAGE), 'render');
  await flushPromises();

  const [{ message, frames }] = nativeCrashlytics.recordErrorPromise.mock.lastCall;
  expect(message).toBe('TypeError');
  expect(frames.slice(0, 2)).toMatchObject([
    { file: 'render' },
    { file: expect.stringContaining('createCrashReporter.test') },
  ]);
});

test('scrubs an uncaught error before Firebase receives it', async () => {
  const { nativeCrashlytics } = launchReporter();

  await ErrorUtils.getGlobalHandler()(new RangeError(PRIVATE_MESSAGE), true);

  const report = JSON.stringify(nativeCrashlytics.crashWithStackPromise.mock.lastCall);
  expect(report).toContain('RangeError');
  expect(report).not.toContain('sam@example.com');
});

test('stores the switch in the native SDK', async () => {
  const { reporter, nativeCrashlytics } = launchReporter();

  await reporter.setEnabled(false);

  expect(nativeCrashlytics.setCrashlyticsCollectionEnabled).toHaveBeenCalledWith(false);
});

test('reports nothing once it is switched off', async () => {
  const { reporter, nativeCrashlytics } = launchReporter();
  await reporter.setEnabled(false);

  reporter.reportError(new Error(), 'render');
  await flushPromises();

  expect(nativeCrashlytics.recordErrorPromise).not.toHaveBeenCalled();
});

test('leaves an uncaught error to React Native once it is switched off', async () => {
  const { reporter, defaultHandler } = launchReporter();
  await reporter.setEnabled(false);
  const error = new Error();

  await ErrorUtils.getGlobalHandler()(error, true);

  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test('deletes stored reports at launch while it is switched off', () => {
  const { nativeCrashlytics } = launchReporter({ isEnabled: false });

  expect(nativeCrashlytics.deleteUnsentReports).toHaveBeenCalled();
});

test('drops a report that the SDK rejects, without a retry', async () => {
  const { reporter, nativeCrashlytics } = launchReporter();
  nativeCrashlytics.recordErrorPromise.mockRejectedValue(new Error('Unreachable'));

  reporter.reportError(new Error(), 'render');
  await flushPromises();

  expect(nativeCrashlytics.recordErrorPromise).toHaveBeenCalledTimes(1);
});
