import Film from 'lucide-react-native/icons/film';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { useSettingsStore } from '../../store/settingsStore';
import { SwitchRow } from '../common/SwitchRow';
import { PermissionNotice } from './PermissionNotice';

/** Asks for photo access here, so that the system's prompt never interrupts a hands-free workout. */
export function AutoSaveRow(): ReactElement {
  const { t } = useTranslation();
  const { photoLibrary } = useServices();
  const isEnabled = useSettingsStore((settings) => settings.autoSaveVideo);
  const [isDenied, setIsDenied] = useState(false);

  async function enableAutoSave(): Promise<void> {
    const isGranted = (await photoLibrary.requestPermission()) === 'granted';
    setIsDenied(!isGranted);
    await useSettingsStore.saveState({ autoSaveVideo: isGranted });
  }

  return (
    <>
      <SwitchRow
        icon={Film}
        title={t('settings:camera.autoSaveVideo.title')}
        subtitle={t('settings:camera.autoSaveVideo.subtitle')}
        isOn={isEnabled}
        onChange={(isOn) =>
          void (isOn ? enableAutoSave() : useSettingsStore.saveState({ autoSaveVideo: false }))
        }
      />
      {isDenied && <PermissionNotice message={t('settings:camera.autoSaveVideo.denied')} />}
    </>
  );
}
