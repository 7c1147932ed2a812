import Vibrate from 'lucide-react-native/icons/vibrate';
import Watch from 'lucide-react-native/icons/watch';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../services/ServicesContext';
import type { WatchAvailability } from '../../services/watch';
import { useDeviceSettingsStore } from '../../store/deviceSettingsStore';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';

export function WatchRows(): ReactElement | null {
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
