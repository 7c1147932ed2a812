import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WEEKDAY_INDEXES } from '../../domain/integrations/reminders';
import { getWeekdayIndex } from '../../domain/progress/calendar';
import { useCurrentWeek } from '../../hooks/useCurrentWeek';
import { formatWeekday, formatWeekdays } from '../../i18n/formatReminders';
import { useReminderStore } from '../../store/integrations/reminders';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';

export function ReminderDaysRow(): ReactElement {
  const { t } = useTranslation();
  const selectedIndexes = useReminderStore((state) => state.weekdayIndexes);
  const orderedIndexes = useCurrentWeek().map(getWeekdayIndex);
  const [isOpen, setIsOpen] = useState(false);

  function saveWeekday(changedIndex: number, isSelected: boolean): void {
    const weekdayIndexes = WEEKDAY_INDEXES.filter((index) =>
      index === changedIndex ? isSelected : selectedIndexes.includes(index),
    );
    void useReminderStore.saveState({ weekdayIndexes });
  }

  return (
    <>
      <ListRow
        icon={CalendarDays}
        title={t('integrations:reminders.days')}
        value={formatWeekdays(orderedIndexes.filter((index) => selectedIndexes.includes(index)))}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('integrations:reminders.daysTitle')} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {orderedIndexes.map((index) => (
            <SwitchRow
              key={index}
              title={formatWeekday(index, 'long')}
              isOn={selectedIndexes.includes(index)}
              onChange={(isOn) => saveWeekday(index, isOn)}
            />
          ))}
        </ListGroup>
        <Button label={t('common:actions.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
