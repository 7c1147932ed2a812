import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { BACKUP_STATUS_QUERY_KEY } from '../../api/BackupClient';
import { readBody } from '../../api/client';
import type { Schemas } from '../../api/types';
import { useAccountSession } from '../account/useAccountSession';

export function useServerBackups(): UseQueryResult<Schemas['BackupStatusRead']> {
  const { api } = useAccountSession();
  return useQuery({
    queryKey: BACKUP_STATUS_QUERY_KEY,
    queryFn: () => readBody(api.GET('/api/v1/backup/status')),
  });
}
