import { useEffect } from 'react';

import { enqueueWrite } from '../../api/mutationQueue';
import { listChangedTotals } from '../../api/uploadTotals';
import { listPendingWrites } from '../../api/writes';
import { selectIsHistoryOwner, useAccountStore } from '../../store/accountStore';
import { useHistoryStore } from '../../store/historyStore';
import { useAccountSession } from '../account/useAccountSession';
import { useVisibility } from '../queries/profileQueries';
import { useToday } from '../useToday';

/** An upload reads the totals when it starts, so one waiting behind the running one covers every change. */
const MAX_PENDING_UPLOAD_COUNT = 2;

/** Queues an upload when the daily totals change while the user is visible. */
export function useTotalsUpload(): void {
  const { queryClient } = useAccountSession();
  const { isVisible } = useVisibility();
  const isHistoryOwner = useAccountStore(selectIsHistoryOwner);
  const sessions = useHistoryStore((history) => history.sessions);
  const today = useToday();

  useEffect(() => {
    const uploadCount = listPendingWrites(queryClient).filter(({ type }) => type === 'uploadTotals').length;
    if (isVisible && uploadCount < MAX_PENDING_UPLOAD_COUNT && listChangedTotals().length > 0)
      enqueueWrite(queryClient, { type: 'uploadTotals' });
  }, [queryClient, isVisible, isHistoryOwner, sessions, today]);
}
