import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { replaceTime } from '../../domain/integrations/reminders';
import { useServices } from '../../services/ServicesContext';
import { useReminderStore } from '../../store/integrations/reminders';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

const SUGGESTED_TIME = '08:00';

interface ReminderTimeSheetProps {
  /** The time to edit, or null to add one. */
  savedTime: string | null;
  onClose(): void;
}

export function ReminderTimeSheet({ savedTime, onClose }: ReminderTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const times = useReminderStore((state) => state.times);
  const [selectedTime, setSelectedTime] = useState(savedTime ?? SUGGESTED_TIME);

  function saveTimes(newTimes: string[]): void {
    void useReminderStore.saveState({ times: newTimes });
    onClose();
  }

  return (
    <Sheet isOpen hasDraggableContent title={t('integrations:reminders.time')} onClose={onClose}>
      <TimePicker time={selectedTime} onChange={setSelectedTime} />
      <Button
        label={t('common:actions.save')}
        onPress={() => saveTimes(replaceTime(times, savedTime, selectedTime))}
      />
      {savedTime !== null && times.length > 1 && (
        <Button
          label={t('integrations:reminders.removeTime')}
          variant="destructive"
          onPress={() => saveTimes(times.filter((time) => time !== savedTime))}
        />
      )}
      <Button label={t('common:actions.cancel')} variant="text" onPress={onClose} />
    </Sheet>
  );
}
