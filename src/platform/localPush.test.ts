import { nativePermissions, nativeScheduler } from '../../test/nativeModules/notifications';
import { localPush } from './localPush';

/** Returns the trigger that reaches the native scheduler after the library has validated it. */
async function scheduleTrigger(trigger) {
  const channel = { id: 'reminders', name: 'Reminders' };
  await localPush.schedule({ id: 'reminder-0', title: 'Title', body: 'Body', trigger, channel });
  return nativeScheduler.scheduleNotificationAsync.mock.lastCall[2];
}

test.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('permission is %s for %j', async (expectedStatus, response) => {
  nativePermissions.getPermissionsAsync.mockResolvedValue(response);

  expect(await localPush.getPermissionStatus()).toBe(expectedStatus);
});

test('reports a refused prompt as denied', async () => {
  nativePermissions.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await localPush.register()).toBe('denied');
});

test.each([
  ['Monday', 0, 2],
  ['Saturday', 5, 7],
  ['Sunday', 6, 1],
])('schedules a weekly trigger for %s', async (_, weekdayIndex, weekday) => {
  const trigger = await scheduleTrigger({ type: 'weekly', weekdayIndex, hour: 18, minute: 30 });

  expect(trigger).toEqual({ type: 'weekly', weekday, hour: 18, minute: 30, channelId: 'reminders' });
});

test('schedules a local date by its calendar fields, without a time zone', async () => {
  const trigger = await scheduleTrigger({ type: 'localDate', date: '2028-02-29', hour: 7, minute: 0 });

  expect(trigger).toEqual({ type: 'yearly', month: 1, day: 29, hour: 7, minute: 0, channelId: 'reminders' });
});

test('schedules an instant by its timestamp', async () => {
  const trigger = await scheduleTrigger({ type: 'date', timestampMs: 1_800_000_000_000 });

  expect(trigger).toEqual({ type: 'date', timestamp: 1_800_000_000_000, channelId: 'reminders' });
});

test('lists the ids of pending notifications', async () => {
  nativeScheduler.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'reminder-0', content: {}, trigger: null },
  ]);

  expect(await localPush.listScheduledIds()).toEqual(['reminder-0']);
});
