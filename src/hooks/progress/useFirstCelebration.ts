import { useEffect, useState } from 'react';

import { useCelebrationStore } from '../../store/celebrationStore';

/** Returns true for the lifetime of the first component that mounts with `celebrationId`. */
export function useFirstCelebration(celebrationId: string): boolean {
  const [isFirst] = useState(() => !useCelebrationStore.getState().playedIds.includes(celebrationId));
  useEffect(() => {
    if (!isFirst) return;
    const { playedIds } = useCelebrationStore.getState();
    void useCelebrationStore.saveState({ playedIds: [...playedIds, celebrationId] });
  }, [celebrationId, isFirst]);
  return isFirst;
}
