import BellOff from 'lucide-react-native/icons/bell-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Watch from 'lucide-react-native/icons/watch';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsForeground } from '../../hooks/useIsForeground';
import type { PermissionStatus } from '../../services/permissions';
import { useServices } from '../../services/ServicesContext';
import type { WatchAvailability } from '../../services/watch';
import { useDeviceSettingsStore } from '../../store/deviceSettingsStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';

function WatchRows(): ReactElement | null {
  const { t } = useTranslation();
  const { watch } = useServices();
  const settings = useDeviceSettingsStore();
  const isForeground = useIsForeground();
  const [availability, setAvailability] = useState<WatchAvailability>('unpaired');

  useEffect(() => {
    if (isForeground) void watch.getAvailability().then(setAvailability);
  }, [isForeground, watch]);

  const title = t('devices:settings.watch');
  if (availability === 'unpaired') return null;
  if (availability === 'notInstalled')
    return <ListRow icon={Watch} title={title} subtitle={t('devices:settings.watchNotInstalled')} />;
  return (
    <>
      <SwitchRow
        icon={Watch}
        title={title}
        subtitle={t('devices:settings.watchReady')}
        isOn={settings.watch}
        onChange={(isOn) => void useDeviceSettingsStore.saveState({ watch: isOn })}
      />
      {settings.watch && (
        <SwitchRow
          icon={Vibrate}
          title={t('devices:settings.repTaps')}
          isOn={settings.repTaps}
          onChange={(isOn) => void useDeviceSettingsStore.saveState({ repTaps: isOn })}
        />
      )}
    </>
  );
}

function NotificationPermissionRow(): ReactElement | null {
  const { t } = useTranslation();
  const { push, systemSettings } = useServices();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<PermissionStatus>('granted');

  useEffect(() => {
    if (isForeground) void push.getPermissionStatus().then(setStatus);
  }, [isForeground, push]);

  if (status === 'granted') return null;
  const isDenied = status === 'denied';
  return (
    <ListRow
      icon={BellOff}
      title={t(isDenied ? 'common:actions.openSettings' : 'devices:settings.allowNotifications')}
      subtitle={t('devices:settings.notificationsOff')}
      onPress={() => void (isDenied ? systemSettings.openAppSettings() : push.register().then(setStatus))}
    />
  );
}

export function DeviceSettings(): ReactElement {
  const { t } = useTranslation();
  const { liveActivity } = useServices();
  const isLiveActivityOn = useDeviceSettingsStore((settings) => settings.liveActivity);
  return (
    <ListGroup title={t('devices:settings.title')}>
      <WatchRows />
      <SwitchRow
        icon={Smartphone}
        title={t('devices:settings.liveActivity')}
        subtitle={t('devices:settings.liveActivityDetail')}
        isOn={isLiveActivityOn}
        onChange={(isOn) => void useDeviceSettingsStore.saveState({ liveActivity: isOn })}
      />
      {isLiveActivityOn && liveActivity.needsNotificationPermission && <NotificationPermissionRow />}
    </ListGroup>
  );
}
