import {
  getAverageHeartRate,
  recordHeartRate,
  resetAverageHeartRate,
  useHeartRateStore,
} from './heartRateStore';

beforeEach(() => {
  jest.useFakeTimers();
  resetAverageHeartRate();
});

test('removes a reading after 15 s without another', () => {
  recordHeartRate(120);

  jest.advanceTimersByTime(15_000);

  expect(useHeartRateStore.getState().bpm).toBeNull();
});

test('averages only plausible readings', () => {
  [120, 0, NaN, 140].forEach(recordHeartRate);

  expect(getAverageHeartRate()).toBe(130);
});
