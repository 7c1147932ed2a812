import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PermissionStatus } from '../../services/permissions';
import { useServices } from '../../services/ServicesContext';
import { Notice } from '../common/Notice';

/** Offers rest alerts. The system prompt waits for a tap, because it would block a hands-free workout. */
export function NotificationPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { push } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    void push.getPermissionStatus().then(setStatus);
  }, [push]);

  if (status !== 'undetermined') return null;
  return (
    <Notice
      icon={BellRing}
      message={t('workout:rest.notificationPrompt')}
      action={{ label: t('workout:rest.allowNotifications'), onPress: () => push.register().then(setStatus) }}
    />
  );
}
