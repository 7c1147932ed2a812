/** Import this first. It registers the native side of each device library, whose JavaScript then runs unchanged. */
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

export const nativeWatchConnectivity = {
  getIsPaired: jest.fn(async () => false),
  getIsWatchAppInstalled: jest.fn(async () => false),
  getReachability: jest.fn(async () => false),
  sendMessage: jest.fn(async () => ({})),
  updateApplicationContext: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

export const nativeAndroidWidget = { getWidgetInfo: jest.fn(async () => []), drawWidgetById: jest.fn() };

export const nativeWearLink = {
  addListener: (eventName, listener) => DeviceEventEmitter.addListener(eventName, listener),
  isWatchConnected: jest.fn(async () => false),
  isAppInstalled: jest.fn(async () => false),
  openUrl: jest.fn(async () => {}),
  sendState: jest.fn(async () => {}),
};

export const nativeWorkoutNotification = {
  showNotification: jest.fn(async () => {}),
  cancelNotification: jest.fn(async () => {}),
};

export const nativeWidgetAlarm = { scheduleUpdate: jest.fn(async () => {}) };

/** What WidgetKit and ActivityKit hold. */
export const widgetKit = {
  layoutsByName: {},
  timelinesByName: {},
  activities: [],
  areActivitiesEnabled: true,
};

function startActivity(json, url, staleAtMs) {
  if (!widgetKit.areActivitiesEnabled) throw new Error('Live Activities are not supported on this device');
  const activity = { json, url, staleAtMs };
  activity.update = async (newJson, newStaleAtMs) =>
    Object.assign(activity, { json: newJson, staleAtMs: newStaleAtMs });
  activity.end = async () =>
    (widgetKit.activities = widgetKit.activities.filter((other) => other !== activity));
  widgetKit.activities.push(activity);
  return activity;
}

// These constructors are not classes, because jest-expo wraps each member of a module in jest.fn.
function Widget(name, layout) {
  widgetKit.layoutsByName[name] = layout;
  return { updateTimeline: (entries) => (widgetKit.timelinesByName[name] = entries) };
}

function LiveActivityFactory(name, layout) {
  widgetKit.layoutsByName[name] = layout;
  return { start: startActivity, getInstances: () => widgetKit.activities };
}

// Each platform has only its own modules, so importing the other platform's fails as it does on a phone.
if (Platform.OS === 'ios') {
  NativeModules.WatchConnectivity = nativeWatchConnectivity;
  Object.assign(globalThis.expo.modules, { ExpoUI: {}, ExpoWidgets: { Widget, LiveActivityFactory } });
} else {
  NativeModules.AndroidWidget = nativeAndroidWidget;
  Object.assign(globalThis.expo.modules, {
    WearLink: nativeWearLink,
    WidgetAlarm: nativeWidgetAlarm,
    WorkoutNotification: nativeWorkoutNotification,
  });
}
