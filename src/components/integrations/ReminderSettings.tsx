import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAreRemindersBlocked } from '../../hooks/integrations/useAreRemindersBlocked';
import { useServices } from '../../services/ServicesContext';
import { useReminderStore } from '../../store/integrations/reminders';
import { ListGroup } from '../common/ListGroup';
import { SwitchRow } from '../common/SwitchRow';
import { PermissionNotice } from '../settings/PermissionNotice';
import { ReminderDaysRow } from './ReminderDaysRow';
import { ReminderTimeRows } from './ReminderTimeRows';

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const { push } = useServices();
  const isEnabled = useReminderStore((state) => state.isEnabled);
  const isBlocked = useAreRemindersBlocked();

  async function setEnabled(isOn: boolean): Promise<void> {
    if (isOn) await push.register();
    await useReminderStore.saveState({ isEnabled: isOn });
  }

  return (
    <ListGroup title={t('integrations:reminders.title')}>
      <SwitchRow
        icon={Bell}
        title={t('integrations:reminders.switch')}
        subtitle={t('integrations:reminders.subtitle')}
        isOn={isEnabled}
        onChange={(isOn) => void setEnabled(isOn)}
      />
      {isBlocked && <PermissionNotice message={t('integrations:reminders.denied')} />}
      {isEnabled && (
        <>
          <ReminderDaysRow />
          <ReminderTimeRows />
        </>
      )}
    </ListGroup>
  );
}
