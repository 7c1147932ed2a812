import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useSettingsStore } from '../../store/settingsStore';

/** Deletes the background photo's file when the photo is replaced or removed, or local data is erased. */
export function usePhotoCleanup(): void {
  const { backgroundPhotos } = useServices();
  useEffect(
    () =>
      useSettingsStore.subscribe((settings, { photoFileName: previousFileName }) => {
        if (previousFileName && previousFileName !== settings.photoFileName) {
          backgroundPhotos.deletePhoto(previousFileName);
        }
      }),
    [backgroundPhotos],
  );
}
