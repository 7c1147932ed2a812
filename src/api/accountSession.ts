import { noop, QueryClient } from '@tanstack/react-query';
import i18next from 'i18next';
import { create } from 'zustand';

import { formatRejectedWrite } from '../i18n/formatAccountError';
import type { AccountServices } from '../services/accountServices';
import { SIGNED_OUT_STATE, useAccountStore } from '../store/accountStore';
import { useBackupStatusStore } from '../store/backupStatusStore';
import { showToast } from '../store/toastStore';
import { createApiClient, type ApiClient, type ApiClientOptions } from './client';
import { hasErrorCode, isTransientError } from './errors';
import { configureMutationQueue, resumeWrites } from './mutationQueue';
import { startQueryPersistence } from './queryPersistence';
import type { AccountProfile } from './types';
import { PROFILE_QUERY_KEY, type QueuedWrite } from './writes';

const QUERY_STALE_TIME_MS = 30_000;

/** One sign-in. Its cache and queue are bound to its token, so nothing in them can be sent as another user. */
export interface AccountSession {
  userId: string;
  token: string;
  api: ApiClient;
  apiOptions: ApiClientOptions;
  queryClient: QueryClient;
  /** Aborted when the session is closed. */
  signal: AbortSignal;
  /** Stops requests and persistence. What is stored stays. */
  closeSession(): void;
}

interface AccountSessionState {
  session: AccountSession | null;
  /** False while the session's latest request has failed with a transient error. */
  isServerReachable: boolean;
}

export const useAccountSessionStore = create<AccountSessionState>(() => ({
  session: null,
  isServerReachable: true,
}));

/** Removes the token and the cached reads. Queued writes stay stored for the same account's next sign-in. */
export async function endAccountSession({ tokenStorage }: AccountServices): Promise<void> {
  const { session } = useAccountSessionStore.getState();
  session?.queryClient.getQueryCache().clear();
  session?.closeSession();
  useBackupStatusStore.setState({ error: null });
  void useAccountStore.saveState(SIGNED_OUT_STATE);
  // A token that cannot be deleted is never read again, because its `userId` is gone.
  await tokenStorage.deleteToken().catch(noop);
}

function reportRejectedWrite(write: QueuedWrite, error: unknown): void {
  // Another device has hidden the user, so refused totals are the intended result.
  if (!hasErrorCode(error, 'not_visible')) showToast({ message: formatRejectedWrite(write, error) });
}

export async function startAccountSession(
  services: AccountServices,
  { userId, token, profile }: { userId: string; token: string; profile?: AccountProfile },
): Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  function handleRequestResult(error: unknown): void {
    if (signal.aborted) return;
    useAccountSessionStore.setState({ isServerReachable: !isTransientError(error) });
    const { hasUnconfirmedDeletion } = useAccountStore.getState();
    if (error === null && hasUnconfirmedDeletion)
      void useAccountStore.saveState({ hasUnconfirmedDeletion: false });
    if (!hasErrorCode(error, 'unauthorized')) return;
    void endAccountSession(services);
    showToast({
      message: i18next.t(
        hasUnconfirmedDeletion ? 'account:delete.unconfirmed' : 'account:errors.unauthorized',
      ),
    });
  }

  const apiOptions = { transport: services.apiTransport, token, signal, onSettled: handleRequestResult };
  const api = createApiClient(apiOptions);
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, staleTime: QUERY_STALE_TIME_MS, gcTime: Infinity } },
  });
  configureMutationQueue(queryClient, { api, signal, onRejected: reportRejectedWrite });
  const stopPersistence = await startQueryPersistence(queryClient, userId);

  function closeSession(): void {
    stopPersistence();
    controller.abort();
    queryClient.unmount();
    queryClient.clear();
    useAccountSessionStore.setState({ session: null, isServerReachable: true });
  }

  useAccountSessionStore.getState().session?.closeSession();
  if (profile) queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
  queryClient.mount();
  useAccountSessionStore.setState({
    session: { userId, token, api, apiOptions, queryClient, signal, closeSession },
  });
  resumeWrites(queryClient);
}
