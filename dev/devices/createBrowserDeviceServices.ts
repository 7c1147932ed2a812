import { createDeviceFakes, type DeviceFakes } from './createDeviceFakes';
import type { FakeWatch } from './FakeWatch';

const READING_INTERVAL_MS = 2000;
const REST_BPM = 104;
const SET_BPM = 148;

/** The pulse rises during a set and falls during a rest. */
function sendNextReading(watch: FakeWatch): void {
  const { receivedState, bpm } = watch.store.getState();
  if (!receivedState?.status) return;
  const previousBpm = bpm ?? REST_BPM;
  const targetBpm = receivedState.status.rest ? REST_BPM : SET_BPM;
  watch.sendHeartRate(Math.round(previousBpm + (targetBpm - previousBpm) / 6));
}

export function createBrowserDeviceServices(): DeviceFakes {
  const fakes = createDeviceFakes();
  setInterval(() => sendNextReading(fakes.watch), READING_INTERVAL_MS);
  return fakes;
}
