import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../common/ListGroup';
import { LiveActivityRow } from './LiveActivityRow';
import { WatchRows } from './WatchRows';

export function DeviceSettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('devices:settings.title')}>
      <WatchRows />
      <LiveActivityRow />
    </ListGroup>
  );
}
