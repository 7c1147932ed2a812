import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PermissionStatus } from '../services/permissions';
import type { Push, ScheduledNotification } from '../services/push';

/** Android 13 reports `denied` before the first request, so `canAskAgain` decides. */
function convertPermission(response: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

function convertTrigger({ trigger, channel }: ScheduledNotification): Notifications.NotificationTriggerInput {
  const { DATE, DAILY } = Notifications.SchedulableTriggerInputTypes;
  return trigger.type === 'date'
    ? { type: DATE, date: trigger.timestampMs, channelId: channel.id }
    : { type: DAILY, hour: trigger.hour, minute: trigger.minute, channelId: channel.id };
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

  async cancel(notificationId) {
    await Notifications.cancelScheduledNotificationAsync(notificationId);
    await Notifications.dismissNotificationAsync(notificationId);
  },
};
