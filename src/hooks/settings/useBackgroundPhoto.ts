import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { useSettingsStore } from '../../store/settingsStore';
import { showToast } from '../../store/toastStore';

interface BackgroundPhotoControls {
  photoUri: string | null;
  isImporting: boolean;
  importPhoto(): Promise<void>;
  removePhoto(): Promise<void>;
}

export function useBackgroundPhoto(): BackgroundPhotoControls {
  const { t } = useTranslation();
  const { backgroundPhotos } = useServices();
  const fileName = useSettingsStore((settings) => settings.photoFileName);
  const [isImporting, setIsImporting] = useState(false);

  async function importPhoto(): Promise<void> {
    if (isImporting) return;
    setIsImporting(true);
    try {
      const photoFileName = await backgroundPhotos.importPhoto();
      if (photoFileName) void useSettingsStore.saveState({ background: 'photo', photoFileName });
    } catch {
      showToast({ message: t('settings:appearance.photoFailed') });
    }
    setIsImporting(false);
  }

  return {
    photoUri: fileName === null ? null : backgroundPhotos.getPhotoUri(fileName),
    isImporting,
    importPhoto,
    removePhoto: () => useSettingsStore.saveState({ background: 'none', photoFileName: null }),
  };
}
