import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHealthAccess } from '../../hooks/integrations/useHealthAccess';
import { useServices } from '../../services/ServicesContext';
import { ListGroup } from '../common/ListGroup';
import { CloudSyncRow } from './CloudSyncRow';
import { HealthRow } from './HealthRow';

export function SyncSettings(): ReactElement | null {
  const { t } = useTranslation();
  const { platformCloud } = useServices();
  const { access, requestAccess } = useHealthAccess();
  const [hasCloud, setHasCloud] = useState(false);
  const hasHealthStore = access !== 'unavailable';

  useEffect(() => void platformCloud.isAvailable().then(setHasCloud), [platformCloud]);

  if (!hasHealthStore && !hasCloud) return null;
  return (
    <ListGroup title={t('integrations:syncTitle')}>
      {hasHealthStore && <HealthRow isDenied={access === 'denied'} requestAccess={requestAccess} />}
      {hasCloud && <CloudSyncRow />}
    </ListGroup>
  );
}
