import { memoizeByReference } from '../../domain/progress/collections';
import { deriveProgress, type Progress } from '../../domain/progress/progress';
import { useHistoryStore } from '../../store/historyStore';

const getProgress = memoizeByReference(deriveProgress);

/** Returns the level, records and badges. All callers share one derivation per change of history. */
export function useProgress(): Progress {
  return getProgress(useHistoryStore((history) => history.sessions));
}
