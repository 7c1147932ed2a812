import { DeviceEventEmitter } from 'react-native';

import { WATCH_STATE } from '../../../test/deviceSamples';
import { nativeWearLink } from '../../../test/nativeModules/devices';
import { wearWatch } from './wearWatch';

test.each([
  ['ready', true, false],
  ['notInstalled', false, true],
  ['unpaired', false, false],
])('reports the availability %s', async (availability, isInstalled, isConnected) => {
  nativeWearLink.isAppInstalled.mockResolvedValue(isInstalled);
  nativeWearLink.isWatchConnected.mockResolvedValue(isConnected);

  expect(await wearWatch.getAvailability()).toBe(availability);
});

test('reports no watch on a phone without the Data Layer', async () => {
  nativeWearLink.isAppInstalled.mockRejectedValue(new Error('17: API: Wearable.API is not available'));

  expect(await wearWatch.getAvailability()).toBe('unpaired');
});

test('sends a state as JSON', async () => {
  await wearWatch.sendState(WATCH_STATE);

  expect(JSON.parse(nativeWearLink.sendState.mock.lastCall[0])).toEqual(WATCH_STATE);
});

test('rejects when the watch refuses to open the app', async () => {
  nativeWearLink.openUrl.mockRejectedValueOnce(new Error('RemoteIntentException'));

  await expect(wearWatch.openApp()).rejects.toThrow('RemoteIntentException');
});

test('delivers heart rate readings until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = wearWatch.onHeartRate(listener);

  DeviceEventEmitter.emit('onHeartRate', { json: '{"bpm":121,"measuredAtMs":1000}' });
  unsubscribe();
  DeviceEventEmitter.emit('onHeartRate', { json: '{"bpm":125,"measuredAtMs":2000}' });

  expect(listener.mock.calls).toEqual([[{ bpm: 121, measuredAtMs: 1000 }]]);
});
