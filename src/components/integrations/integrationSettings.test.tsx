import { act, fireEvent, screen } from '@testing-library/react-native';

import { uploadFromOtherDevice } from '../../../dev/integration/uploadFromOtherDevice';
import { createSession } from '../../../test/createSession';
import { leaveAndReturn } from '../../../test/emitAppState';
import { renderWithServices, setUpServices } from '../../../test/renderWithServices';
import { DOWNLOAD_POLL_INTERVAL_MS, SYNC_DEBOUNCE_MS } from '../../hooks/integrations/useAutomaticCloudSync';
import { useIntegrationEffects } from '../../hooks/integrations/useIntegrationEffects';
import { getDeviceId } from '../../store/deviceStore';
import { saveSession, useHistoryStore } from '../../store/historyStore';
import { getDeviceFileName } from '../../store/integrations/cloudFiles';
import { eraseStores } from '../../store/persistence/hydration';
import { reportReadProblem } from '../../store/persistence/storageStatusStore';
import { CrashReportRow } from './CrashReportRow';
import { ReminderSettings } from './ReminderSettings';
import { SyncSettings } from './SyncSettings';

const FRIDAY_NOON = new Date(2027, 0, 8, 12);
const FRIDAY_TRIGGER = { type: 'weekly', weekdayIndex: 4, hour: 18, minute: 0 };
const MS_PER_DAY = 86_400_000;

let services;

function IntegrationSettings() {
  useIntegrationEffects();
  return (
    <>
      <ReminderSettings />
      <SyncSettings />
      <CrashReportRow />
    </>
  );
}

function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderSettings() {
  renderWithServices(<IntegrationSettings />, services);
  await advanceTime();
}

async function setSwitch(label, isOn) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await advanceTime();
}

async function renderAndSwitchOn(label) {
  await renderSettings();
  await setSwitch(label, true);
}

async function pressButton(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
}

function finishWorkout() {
  return act(() => saveSession(createSession({ id: 'finished', deviceId: getDeviceId() })));
}

function listTriggers() {
  return [...services.push.notificationsById.values()].map(({ trigger }) => trigger);
}

beforeEach(async () => {
  jest.useRealTimers();
  services = await setUpServices();
  jest.useFakeTimers({ now: FRIDAY_NOON });
});

describe('reminders', () => {
  test('are scheduled for each day when switched on', async () => {
    await renderAndSwitchOn('Workout reminders');

    expect(listTriggers()).toHaveLength(7);
  });

  test('are scheduled for an added time', async () => {
    await renderAndSwitchOn('Workout reminders');

    await pressButton('Add a time');
    fireEvent.changeText(screen.getByTestId('time-picker'), '07:30');
    await pressButton('Save');

    expect(listTriggers()).toEqual(
      expect.arrayContaining([FRIDAY_TRIGGER, { ...FRIDAY_TRIGGER, hour: 7, minute: 30 }]),
    );
  });

  test('leave out a weekday that is switched off', async () => {
    await renderAndSwitchOn('Workout reminders');

    await pressButton('Days, Every day');
    await setSwitch('Friday', false);

    expect(listTriggers().map(({ weekdayIndex }) => weekdayIndex)).toEqual([0, 1, 2, 3, 5, 6]);
  });

  test('skip the day of a workout', async () => {
    await renderAndSwitchOn('Workout reminders');

    await finishWorkout();

    expect(listTriggers()).not.toContainEqual(FRIDAY_TRIGGER);
  });

  test('include a skipped weekday again from the next day', async () => {
    await renderAndSwitchOn('Workout reminders');
    await finishWorkout();

    jest.setSystemTime(Date.now() + MS_PER_DAY);
    await leaveAndReturn();

    expect(listTriggers()).toContainEqual(FRIDAY_TRIGGER);
  });

  test('are cancelled when switched off, while other notifications stay', async () => {
    await services.push.schedule({ id: 'rest-end' });
    await renderAndSwitchOn('Workout reminders');

    await setSwitch('Workout reminders', false);

    expect(await services.push.listScheduledIds()).toEqual(['rest-end']);
  });

  test('are cancelled when all data is erased', async () => {
    await renderAndSwitchOn('Workout reminders');

    await act(eraseStores);

    expect(listTriggers()).toEqual([]);
  });

  test('link to Settings when notifications are denied', async () => {
    services.push.setPermissionStatus('denied');
    await renderAndSwitchOn('Workout reminders');

    await pressButton('Open Settings');

    expect(services.systemSettings.openCount).toBe(1);
  });

  test('start when notifications are allowed in Settings', async () => {
    services.push.setPermissionStatus('denied');
    await renderAndSwitchOn('Workout reminders');

    services.push.setPermissionStatus('granted');
    await leaveAndReturn();

    expect(listTriggers()).toHaveLength(7);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('health store', () => {
  test('is hidden on a device without one', async () => {
    services.healthStore.setMode('unavailable');

    await renderSettings();

    expect(screen.queryByText('Apple Health')).toBeNull();
  });

  test('receives a finished workout', async () => {
    await renderAndSwitchOn('Apple Health');

    await finishWorkout();

    expect(services.healthStore.listWorkouts()).toMatchObject([{ sessionId: 'finished', title: 'Squat' }]);
  });

  test('explains a denial and links to Health', async () => {
    services.healthStore.setMode('denied');
    await renderAndSwitchOn('Apple Health');

    await pressButton('Open Health');

    expect(screen.getByText(/isn't allowed to save workouts/)).toBeOnTheScreen();
    expect(services.healthStore.settingsOpenCount).toBe(1);
  });

  test('receives earlier workouts when access is granted outside the app', async () => {
    services.healthStore.setMode('denied');
    await renderAndSwitchOn('Apple Health');
    await finishWorkout();

    services.healthStore.setMode('granted');
    await leaveAndReturn();

    expect(services.healthStore.listWorkouts()).toHaveLength(1);
  });

  test('shows a failed save until a retry succeeds', async () => {
    services.healthStore.setMode('failing');
    await renderAndSwitchOn('Apple Health');
    await finishWorkout();
    services.healthStore.setMode('granted');

    await pressButton('Retry');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('cloud sync', () => {
  test('is hidden on a device without a platform cloud', async () => {
    services.platformCloud.setMode('unavailable');

    await renderSettings();

    expect(screen.queryByText('iCloud sync')).toBeNull();
  });

  test('shows the time of the last sync', async () => {
    await renderAndSwitchOn('iCloud sync');

    expect(screen.getByText(/^Last synced Jan 8.*12:00/)).toBeOnTheScreen();
  });

  test('uploads a finished workout', async () => {
    await renderAndSwitchOn('iCloud sync');

    await finishWorkout();
    await advanceTime(SYNC_DEBOUNCE_MS);

    expect(await services.platformCloud.readFile(getDeviceFileName(getDeviceId()))).toContain('"finished"');
  });

  test.each([
    ['signedOut', /Sign in to iCloud/],
    ['full', /no space left/],
    ['unreachable', /couldn't reach iCloud/],
    ['notDownloaded', /still downloading/],
  ])('explains %s', async (mode, expectedMessage) => {
    await uploadFromOtherDevice(services.platformCloud);
    services.platformCloud.setMode(mode);

    await renderAndSwitchOn('iCloud sync');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('waits for a file that is still downloading', async () => {
    await uploadFromOtherDevice(services.platformCloud);
    services.platformCloud.setMode('notDownloaded');
    await renderAndSwitchOn('iCloud sync');

    services.platformCloud.setMode('ready');
    await advanceTime(DOWNLOAD_POLL_INTERVAL_MS);

    expect(useHistoryStore.getState().sessions).toHaveLength(1);
  });
});

describe('crash reports', () => {
  test('include each unreadable stored value once', async () => {
    await renderSettings();

    act(() => reportReadProblem('history/2027-01', 'corrupt'));
    act(() => reportReadProblem('settings', 'readFailed'));

    expect(services.crashReporter.stateStore.getState().reports).toMatchObject([
      { source: 'storage.corrupt' },
      { source: 'storage.readFailed' },
    ]);
  });

  test('can be switched off', async () => {
    await renderSettings();

    await setSwitch('Send crash reports', false);

    expect(services.crashReporter.isEnabled()).toBe(false);
  });
});
