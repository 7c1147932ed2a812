import type { ReminderTrigger } from '../domain/integrations/reminders';
import type { PermissionStatus } from './permissions';

type NotificationTrigger = { type: 'date'; timestampMs: number } | ReminderTrigger;

export interface ScheduledNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  trigger: NotificationTrigger;
  /** The category that Android lists in its settings, with its translated name. */
  channel: { id: string; name: string };
}

/** Notifications are scheduled on the device, and shown only while the app is not in the foreground. */
export interface Push {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Asks for permission to notify. */
  register(): Promise<PermissionStatus>;
  /** Calls `listener` when the user opens a notification. Returns a function that unsubscribes. */
  onMessage(listener: (notificationId: string) => void): () => void;
  schedule(notification: ScheduledNotification): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Removes the notification, whether it is pending or delivered. */
  cancel(notificationId: string): Promise<void>;
}
