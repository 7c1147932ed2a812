import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccountSessionStore } from '../../api/accountSession';
import { readBody } from '../../api/client';
import type { AccountProfile } from '../../api/types';
import { findPendingVisibility, PROFILE_QUERY_KEY } from '../../api/writes';
import { useAccountSession } from '../account/useAccountSession';
import { useEnqueueWrite, usePendingWrites } from './queuedWrites';

/** While the server is unreachable, the profile request detects its return. */
const REACHABILITY_POLL_INTERVAL_MS = 30_000;

export function useAccountProfile(): UseQueryResult<AccountProfile> {
  const { api } = useAccountSession();
  const isServerReachable = useAccountSessionStore((state) => state.isServerReachable);
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: () => readBody(api.GET('/api/v1/me')),
    refetchInterval: isServerReachable ? false : REACHABILITY_POLL_INTERVAL_MS,
  });
}

interface Visibility {
  /** The user's latest choice. */
  isVisible: boolean;
  /** True until the server has that choice. */
  isPending: boolean;
  setIsVisible(isVisible: boolean): void;
}

export function useVisibility(): Visibility {
  const enqueueWrite = useEnqueueWrite();
  const isVisibleOnServer = useAccountProfile().data?.isVisible ?? false;
  const isVisible = findPendingVisibility(usePendingWrites()) ?? isVisibleOnServer;
  return {
    isVisible,
    isPending: isVisible !== isVisibleOnServer,
    setIsVisible: (nextIsVisible) => enqueueWrite({ type: 'setVisibility', isVisible: nextIsVisible }),
  };
}
