import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_REMINDER_TIME_COUNT } from '../../domain/integrations/reminders';
import { formatTimeOfDay } from '../../i18n/formatReminders';
import { useReminderStore } from '../../store/integrations/reminders';
import { ListRow } from '../common/ListRow';
import { ReminderTimeSheet } from './ReminderTimeSheet';

export function ReminderTimeRows(): ReactElement {
  const { t } = useTranslation();
  const times = useReminderStore((state) => state.times);
  const [sheet, setSheet] = useState<{ savedTime: string | null } | null>(null);
  return (
    <>
      {times.map((time) => (
        <ListRow
          key={time}
          icon={Clock}
          title={formatTimeOfDay(time)}
          onPress={() => setSheet({ savedTime: time })}
        />
      ))}
      {times.length < MAX_REMINDER_TIME_COUNT && (
        <ListRow
          icon={Plus}
          title={t('integrations:reminders.addTime')}
          onPress={() => setSheet({ savedTime: null })}
        />
      )}
      {sheet && <ReminderTimeSheet savedTime={sheet.savedTime} onClose={() => setSheet(null)} />}
    </>
  );
}
