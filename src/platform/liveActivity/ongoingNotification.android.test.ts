import { REST_STATUS, SET_STATUS } from '../../../test/deviceSamples';
import { nativeWorkoutNotification } from '../../../test/nativeModules/devices';
import { initializeI18n } from '../../i18n';
import { ongoingNotification } from './ongoingNotification';

async function showStatus(status) {
  await ongoingNotification.showStatus(status);
  return nativeWorkoutNotification.showNotification.mock.lastCall[0];
}

beforeAll(() => initializeI18n());

test('shows the exercise, set and reps', async () => {
  expect(await showStatus(SET_STATUS)).toMatchObject({
    title: 'Squat',
    text: 'Set 2 of 3 · 3 reps',
    progressPercent: 25,
    countdown: null,
  });
});

test('shows no progress bar for a set without a target', async () => {
  expect(await showStatus({ ...SET_STATUS, progress: undefined })).toMatchObject({ progressPercent: null });
});

test('gives the system the end of a rest to count down to', async () => {
  expect((await showStatus(REST_STATUS)).countdown).toEqual({
    title: 'Rest',
    text: 'Up next: Squat',
    endsAtMs: 61_000,
  });
});
