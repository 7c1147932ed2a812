import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '../../api/errors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatAccountError } from '../../i18n/formatAccountError';
import { Button } from '../common/Button';
import { LoadingBlock } from '../common/LoadingBlock';
import { StatusMessage } from '../common/StatusMessage';

const LOADING_BLOCK_HEIGHTS = [120, 64, 64];

export type QueryState = Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch(): unknown };

/** The loading, offline or error state of a query that has no data. */
export function QueryStatus({ query }: { query: QueryState }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(query.error ? formatAccountError(query.error) : undefined);

  const retryButton = !query.isPaused && (
    <Button label={t('common:actions.retry')} variant="secondary" onPress={() => query.refetch()} />
  );
  if (query.isPaused || query.error instanceof NetworkError)
    return (
      <StatusMessage
        icon={CloudOff}
        color="warning"
        title={t('social:offline.title')}
        message={t('social:offline.message')}
      >
        {retryButton}
      </StatusMessage>
    );
  if (query.error)
    return (
      <StatusMessage
        icon={TriangleAlert}
        color="error"
        title={t('social:loadFailed')}
        message={formatAccountError(query.error)}
      >
        {retryButton}
      </StatusMessage>
    );
  return LOADING_BLOCK_HEIGHTS.map((height, index) => <LoadingBlock key={index} height={height} />);
}
