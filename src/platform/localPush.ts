import dayjs from 'dayjs';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { DAYS_PER_WEEK } from '../domain/progress/calendar';
import type { PermissionStatus } from '../services/permissions';
import type { Push, ScheduledNotification } from '../services/push';

/** Android 13 reports `denied` before the first request, so `canAskAgain` decides. */
function convertPermission(response: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

function convertTrigger({ trigger, channel }: ScheduledNotification): Notifications.NotificationTriggerInput {
  const { DATE, WEEKLY, YEARLY } = Notifications.SchedulableTriggerInputTypes;
  const channelId = channel.id;
  if (trigger.type === 'date') return { type: DATE, date: trigger.timestampMs, channelId };

  const { hour, minute } = trigger;
  if (trigger.type === 'weekly') {
    // `weekday` is 1 for Sunday, and `weekdayIndex` is 0 for Monday.
    const weekday = ((trigger.weekdayIndex + 1) % DAYS_PER_WEEK) + 1;
    return { type: WEEKLY, weekday, hour, minute, channelId };
  }
  // YEARLY is the only wall-clock trigger for a date that Android supports.
  const date = dayjs(trigger.date);
  return { type: YEARLY, month: date.month(), day: date.date(), hour, minute, channelId };
}

export const localPush: Push = {
  getPermissionStatus: async () => convertPermission(await Notifications.getPermissionsAsync()),

  register: async () => ((await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied'),

  onMessage(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
      listener(response.notification.request.identifier),
    );
    return () => subscription.remove();
  },

  async schedule(notification) {
    const { id, title, body, channel } = notification;
    if (Platform.OS === 'android')
      await Notifications.setNotificationChannelAsync(channel.id, {
        name: channel.name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: convertTrigger(notification),
    });
  },

  listScheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map((request) => request.identifier),

  async cancel(notificationId) {
    await Notifications.cancelScheduledNotificationAsync(notificationId);
    await Notifications.dismissNotificationAsync(notificationId);
  },
};
