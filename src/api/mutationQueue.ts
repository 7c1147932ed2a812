/** The offline queue: TanStack mutations that run one at a time, in order, until the server answers. */
import { noop, type QueryClient } from '@tanstack/react-query';

import type { ApiClient } from './client';
import { isTransientError } from './errors';
import { findPendingVisibility, listPendingWrites, sendWrite, type QueuedWrite } from './writes';

const WRITE_MUTATION_KEY = ['write'];

interface MutationQueueOptions {
  api: ApiClient;
  /** Stops retries and rejection reports. */
  signal: AbortSignal;
  /** The server rejected `write` permanently. The queue continues with the next one. */
  onRejected(write: QueuedWrite, error: unknown): void;
}

function waitForVisibilityWrites(queryClient: QueryClient): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = queryClient.getMutationCache().subscribe(checkQueue);
    function checkQueue(): void {
      if (findPendingVisibility(listPendingWrites(queryClient)) !== undefined) return;
      unsubscribe();
      resolve();
    }
    checkQueue();
  });
}

/** Call before restoring `queryClient`, because a stored mutation has its variables but no functions. */
export function configureMutationQueue(
  queryClient: QueryClient,
  { api, signal, onRejected }: MutationQueueOptions,
): void {
  queryClient.setMutationDefaults<void, Error, QueuedWrite>(WRITE_MUTATION_KEY, {
    gcTime: Infinity,
    retry: (_failureCount, error) => isTransientError(error) && !signal.aborted,
    mutationFn: async (write) => {
      if (write.type !== 'setVisibility') await waitForVisibilityWrites(queryClient);
      await sendWrite(api, queryClient, write);
    },
    onError: (error, write) => {
      if (!signal.aborted) onRejected(write, error);
    },
    // The write stays pending during the refetch, so screens show its effect without a gap.
    onSettled: () => queryClient.invalidateQueries(),
  });
}

export function enqueueWrite(queryClient: QueryClient, write: QueuedWrite): void {
  // Mutations in one scope run in order. Visibility has its own, so that it overtakes earlier writes.
  const scope = { id: write.type === 'setVisibility' ? 'visibility' : 'writes' };
  const mutation = queryClient
    .getMutationCache()
    .build(queryClient, { mutationKey: WRITE_MUTATION_KEY, scope });
  mutation.execute(write).catch(noop);
}

/** Unlike `resumePausedMutations`, also restarts a write that was being sent when the app closed. */
export function resumeWrites(queryClient: QueryClient): void {
  for (const mutation of queryClient.getMutationCache().getAll()) mutation.continue().catch(noop);
}
