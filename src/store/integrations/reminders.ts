import i18next from 'i18next';
import { z } from 'zod';

import {
  reminderScheduleSchema,
  WEEKDAY_INDEXES,
  type ReminderTrigger,
} from '../../domain/integrations/reminders';
import type { Push, ScheduledNotification } from '../../services/push';
import { createPersistedStore } from '../persistence/createPersistedStore';
import { createTaskQueue } from './createTaskQueue';

const CHANNEL_ID = 'reminders';
const ID_PREFIX = 'reminder-';

export const useReminderStore = createPersistedStore(
  'reminders',
  reminderScheduleSchema.extend({ isEnabled: z.boolean() }),
  { isEnabled: false, times: ['18:00'], weekdayIndexes: WEEKDAY_INDEXES },
);

const enqueueTask = createTaskQueue();

function createReminder(trigger: ReminderTrigger, index: number): ScheduledNotification {
  return {
    id: `${ID_PREFIX}${index}`,
    title: i18next.t('integrations:reminders.notificationTitle'),
    body: i18next.t('integrations:reminders.notificationBody'),
    trigger,
    channel: { id: CHANNEL_ID, name: i18next.t('integrations:reminders.switch') },
  };
}

/** Replaces every scheduled reminder with one for each of `triggers`. */
export function scheduleReminders(push: Push, triggers: readonly ReminderTrigger[]): Promise<void> {
  return enqueueTask(async () => {
    const reminders = triggers.map(createReminder);
    const obsoleteIds = (await push.listScheduledIds()).filter(
      (id) => id.startsWith(ID_PREFIX) && !reminders.some((reminder) => reminder.id === id),
    );
    for (const id of obsoleteIds) await push.cancel(id);
    for (const reminder of reminders) await push.schedule(reminder);
  });
}
