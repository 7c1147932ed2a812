import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/account/useIsOffline';
import { useUnsentChangeCount } from '../../hooks/queries/queuedWrites';
import { Notice } from '../common/Notice';

export function OfflineNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const count = useUnsentChangeCount();
  if (!isOffline) return null;
  const message = count > 0 ? t('social:offline.queued', { count }) : t('social:offline.title');
  return <Notice icon={CloudOff} color="warning" isAnnounced message={message} />;
}
