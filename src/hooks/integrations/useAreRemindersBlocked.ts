import { useReminderStore } from '../../store/integrations/reminders';
import { useNotificationPermission } from './useNotificationPermission';

/** Returns true while reminders are on but notifications are not permitted. */
export function useAreRemindersBlocked(): boolean {
  const isEnabled = useReminderStore((state) => state.isEnabled);
  const { status } = useNotificationPermission(isEnabled);
  return isEnabled && status !== 'granted';
}
