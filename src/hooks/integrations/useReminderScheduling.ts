import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { listReminderTriggers } from '../../domain/integrations/reminders';
import { useServices } from '../../services/ServicesContext';
import { useHistoryStore } from '../../store/historyStore';
import { scheduleReminders, useReminderStore } from '../../store/integrations/reminders';
import { useToday } from '../useToday';
import { useAreRemindersBlocked } from './useAreRemindersBlocked';

/** Keeps the scheduled reminders in line with their settings, the language and today's training. */
export function useReminderScheduling(): void {
  const { push, crashReporter } = useServices();
  const { language } = useTranslation().i18n;
  const settings = useReminderStore();
  const isBlocked = useAreRemindersBlocked();
  const today = useToday();
  const hasTrainedToday = useHistoryStore(({ sessions }) =>
    sessions.some(({ localDate }) => localDate === today),
  );
  const skippedDate = hasTrainedToday ? today : null;

  useEffect(() => {
    const triggers = settings.isEnabled && !isBlocked ? listReminderTriggers(settings, skippedDate) : [];
    scheduleReminders(push, triggers).catch((error: unknown) =>
      crashReporter.reportError(error, 'reminders'),
    );
  }, [push, crashReporter, settings, isBlocked, skippedDate, language]);
}
