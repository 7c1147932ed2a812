import { useMutationState } from '@tanstack/react-query';

import { enqueueWrite } from '../../api/mutationQueue';
import type { QueuedWrite } from '../../api/writes';
import { showToast } from '../../store/toastStore';
import { useAccountSession } from '../account/useAccountSession';

/** Returns the unsent writes, oldest first. Query hooks apply them to what the server last returned. */
export function usePendingWrites(): QueuedWrite[] {
  return useMutationState({
    filters: { status: 'pending' },
    select: (mutation) => mutation.state.variables as QueuedWrite,
  });
}

export function useEnqueueWrite(): (write: QueuedWrite, confirmationMessage?: string) => void {
  const { queryClient } = useAccountSession();
  return (write, confirmationMessage) => {
    enqueueWrite(queryClient, write);
    if (confirmationMessage) showToast({ message: confirmationMessage });
  };
}

/** Counts the unsent writes that the user made. */
export function useUnsentChangeCount(): number {
  return usePendingWrites().filter(({ type }) => type !== 'uploadTotals').length;
}
