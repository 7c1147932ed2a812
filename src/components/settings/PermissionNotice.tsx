import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { RowNotice } from './RowNotice';

/** Explains a denied permission and links to the system settings. */
export function PermissionNotice({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  return (
    <RowNotice
      message={message}
      action={{
        label: t('common:actions.openSettings'),
        onPress: () => void systemSettings.openAppSettings(),
      }}
    />
  );
}
