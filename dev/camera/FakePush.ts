import type { PermissionStatus } from '../../src/services/permissions';
import type { Push, ScheduledNotification } from '../../src/services/push';
import { ListenerSet } from '../fakes/ListenerSet';

export class FakePush implements Push {
  permissionStatus: PermissionStatus = 'undetermined';
  readonly notificationsById = new Map<string, ScheduledNotification>();
  private readonly listeners = new ListenerSet<string>();

  async getPermissionStatus(): Promise<PermissionStatus> {
    return this.permissionStatus;
  }

  async register(): Promise<PermissionStatus> {
    if (this.permissionStatus === 'undetermined') this.permissionStatus = 'granted';
    return this.permissionStatus;
  }

  onMessage(listener: (notificationId: string) => void): () => void {
    return this.listeners.addListener(listener);
  }

  async schedule(notification: ScheduledNotification): Promise<void> {
    this.notificationsById.set(notification.id, notification);
  }

  async listScheduledIds(): Promise<string[]> {
    return [...this.notificationsById.keys()];
  }

  async cancel(notificationId: string): Promise<void> {
    this.notificationsById.delete(notificationId);
  }

  setPermissionStatus(status: PermissionStatus): void {
    this.permissionStatus = status;
  }

  /** Acts as the user tapping a notification. */
  openNotification(notificationId: string): void {
    this.listeners.emitEvent(notificationId);
  }
}
