import { DeviceEventEmitter } from 'react-native';

import { WATCH_STATE } from '../../../test/deviceSamples';
import { nativeWatchConnectivity as session } from '../../../test/nativeModules/devices';
import { nativeHealthKit } from '../../../test/nativeModules/healthKit';
import { appleWatch } from './appleWatch';

const PAYLOAD = { json: JSON.stringify(WATCH_STATE) };

function configureSession({ isPaired = true, isInstalled = isPaired, isReachable = isInstalled } = {}) {
  session.getIsPaired.mockResolvedValue(isPaired);
  session.getIsWatchAppInstalled.mockResolvedValue(isInstalled);
  session.getReachability.mockResolvedValue(isReachable);
}

beforeEach(() => {
  jest.clearAllMocks();
  configureSession();
});

test.each([
  ['ready', {}],
  ['notInstalled', { isInstalled: false }],
  ['unpaired', { isPaired: false }],
])('reports the availability %s', async (availability, sessionState) => {
  configureSession(sessionState);

  expect(await appleWatch.getAvailability()).toBe(availability);
});

test('sends a state to a reachable watch as a message', async () => {
  await appleWatch.sendState(WATCH_STATE);

  expect(session.sendMessage).toHaveBeenCalledWith(PAYLOAD);
});

test('leaves only the application context for a watch that is out of reach', async () => {
  configureSession({ isReachable: false });

  await appleWatch.sendState(WATCH_STATE);

  expect(session.updateApplicationContext).toHaveBeenCalledWith(PAYLOAD);
  expect(session.sendMessage).not.toHaveBeenCalled();
});

test('rejects when a message is lost', async () => {
  session.sendMessage.mockRejectedValueOnce(new Error('Not reachable'));

  await expect(appleWatch.sendState(WATCH_STATE)).rejects.toThrow('Not reachable');
});

test('contacts nothing without a watch', async () => {
  configureSession({ isPaired: false });

  await appleWatch.openApp();
  await appleWatch.sendState(WATCH_STATE);

  expect(nativeHealthKit.startWatchAppWithWorkoutConfiguration).not.toHaveBeenCalled();
  expect(session.updateApplicationContext).not.toHaveBeenCalled();
});

test('opens the watch app for functional strength training', async () => {
  await appleWatch.openApp();

  expect(nativeHealthKit.startWatchAppWithWorkoutConfiguration).toHaveBeenCalledWith({ activityType: 20 });
});

test('rejects when HealthKit refuses to open the watch app', async () => {
  nativeHealthKit.startWatchAppWithWorkoutConfiguration.mockRejectedValueOnce(new Error('Not authorized'));

  await expect(appleWatch.openApp()).rejects.toThrow('Not authorized');
});

test('delivers heart rate readings until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = appleWatch.onHeartRate(listener);

  DeviceEventEmitter.emit('WatchReceiveMessage', { bpm: 121, measuredAtMs: 1000 });
  unsubscribe();
  DeviceEventEmitter.emit('WatchReceiveMessage', { bpm: 125, measuredAtMs: 2000 });

  expect(listener.mock.calls).toEqual([[{ bpm: 121, measuredAtMs: 1000 }]]);
});
