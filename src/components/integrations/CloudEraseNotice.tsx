import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloudSyncStore } from '../../store/integrations/cloudSyncStore';
import { Notice } from '../common/Notice';

/** Warns, before all data is erased, that sync carries the erase to the user's other devices. */
export function CloudEraseNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isEnabled = useCloudSyncStore((state) => state.isEnabled);
  return isEnabled ? (
    <Notice icon={CloudOff} color="warning" message={t('integrations:cloud.eraseWarning')} />
  ) : null;
}
