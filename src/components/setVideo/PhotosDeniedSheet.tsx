import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { useVideoActivityStore } from '../../store/setVideoStore';
import { ConfirmSheet } from '../common/ConfirmSheet';

function closeSheet(): void {
  useVideoActivityStore.setState({ isPhotoAccessDenied: false });
}

/** Opens when a save finds that photo access is denied. */
export function PhotosDeniedSheet(): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const isOpen = useVideoActivityStore((activity) => activity.isPhotoAccessDenied);
  useEffect(() => closeSheet, []);

  function openSettings(): void {
    closeSheet();
    void systemSettings.openAppSettings();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('setVideo:denied.title')}
      message={t('setVideo:denied.message')}
      confirmLabel={t('common:actions.openSettings')}
      onConfirm={openSettings}
      onClose={closeSheet}
    />
  );
}
