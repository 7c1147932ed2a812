import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '../../hooks/integrations/useNotificationPermission';
import { useServices } from '../../services/ServicesContext';
import { useDeviceSettingsStore } from '../../store/deviceSettingsStore';
import { SwitchRow } from '../common/SwitchRow';
import { PermissionNotice } from './PermissionNotice';
import { RowNotice } from './RowNotice';

export function LiveActivityRow(): ReactElement {
  const { t } = useTranslation();
  const { liveActivity } = useServices();
  const isEnabled = useDeviceSettingsStore((settings) => settings.liveActivity);
  const needsPermission = isEnabled && liveActivity.needsNotificationPermission;
  const { status, requestPermission } = useNotificationPermission(needsPermission);
  const message = t('devices:settings.notificationsOff');
  return (
    <>
      <SwitchRow
        icon={Smartphone}
        title={t('devices:settings.liveActivity')}
        subtitle={t('devices:settings.liveActivityDetail')}
        isOn={isEnabled}
        onChange={(isOn) => void useDeviceSettingsStore.saveState({ liveActivity: isOn })}
      />
      {needsPermission && status === 'denied' && <PermissionNotice message={message} />}
      {needsPermission && status === 'undetermined' && (
        <RowNotice
          message={message}
          action={{ label: t('devices:settings.allowNotifications'), onPress: requestPermission }}
        />
      )}
    </>
  );
}
