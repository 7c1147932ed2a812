import PersonStanding from 'lucide-react-native/icons/person-standing';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsStore } from '../../store/settingsStore';
import { ListGroup } from '../common/ListGroup';
import { SwitchRow } from '../common/SwitchRow';
import { AutoSaveRow } from './AutoSaveRow';

const SWITCHES = [
  { name: 'voice', icon: Volume2 },
  { name: 'overlay', icon: PersonStanding },
] as const;

export function CameraSettings(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  return (
    <ListGroup title={t('settings:camera.title')}>
      {SWITCHES.map(({ name, icon }) => (
        <SwitchRow
          key={name}
          icon={icon}
          title={t(`settings:camera.${name}.title`)}
          subtitle={t(`settings:camera.${name}.subtitle`)}
          isOn={settings[name]}
          onChange={(isOn) => void useSettingsStore.saveState({ [name]: isOn })}
        />
      ))}
      <AutoSaveRow />
    </ListGroup>
  );
}
