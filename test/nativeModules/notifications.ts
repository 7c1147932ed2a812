/** Import this before expo-notifications, which looks its native modules up when it loads. */
export const nativeScheduler = {
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
};
export const nativePermissions = { getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() };

// jest-expo imitates Expo Go, in which the library throws on Android.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

Object.assign(globalThis.expo.modules, {
  ExpoNotificationScheduler: nativeScheduler,
  ExpoNotificationPermissionsModule: nativePermissions,
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
});
