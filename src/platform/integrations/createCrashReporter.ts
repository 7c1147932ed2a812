import Constants from 'expo-constants';

import { scrubError } from '../../domain/integrations/scrubError';
import type { CrashReporter } from '../../services/crashReporter';

const unavailableReporter: CrashReporter = {
  isAvailable: false,
  isEnabled: () => false,
  setEnabled: () => Promise.reject(new Error('setEnabled needs a build with Firebase configuration files')),
  reportError: () => undefined,
};

export function createCrashReporter(): CrashReporter {
  // plugins/withIntegrations.js sets this flag when it links Firebase.
  if (!Constants.expoConfig?.extra?.hasFirebase) return unavailableReporter;

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Importing it throws unless it is linked.
  const firebase: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
  const handleWithoutReport = ErrorUtils.getGlobalHandler();
  const crashlytics = firebase.getCrashlytics();

  // `getCrashlytics` installs this handler, which swallows a fatal error once collection is switched off.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    crashlytics.isCrashlyticsCollectionEnabled
      ? reportUncaughtError(scrubError(error), isFatal)
      : handleWithoutReport(error, isFatal),
  );

  // The SDK stores crashes while it is off, and would send them when it is switched on again.
  if (!crashlytics.isCrashlyticsCollectionEnabled) void firebase.deleteUnsentReports(crashlytics);

  return {
    isAvailable: true,
    isEnabled: () => crashlytics.isCrashlyticsCollectionEnabled,
    async setEnabled(isEnabled) {
      await firebase.setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
    },
    reportError(error, source) {
      if (crashlytics.isCrashlyticsCollectionEnabled)
        firebase.recordError(crashlytics, scrubError(error), source);
    },
  };
}
