import { create } from 'zustand';

/** `corrupt` values move to a quarantine key. The other two stay in place and are never overwritten. */
export type ReadProblem = 'corrupt' | 'newerVersion' | 'readFailed';

interface StorageStatus {
  hasFailedWrite: boolean;
  readProblemsByKey: Record<string, ReadProblem>;
}

export const useStorageStatusStore = create<StorageStatus>(() => ({
  hasFailedWrite: false,
  readProblemsByKey: {},
}));

export function reportReadProblem(key: string, problem: ReadProblem): void {
  useStorageStatusStore.setState((status) => ({
    readProblemsByKey: { ...status.readProblemsByKey, [key]: problem },
  }));
}

/** Resolves when `write` does, or as soon as a flush leaves a failed write waiting for a retry. */
export function waitForWriteOrFailure(write: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = useStorageStatusStore.subscribe(({ hasFailedWrite }) => {
      if (hasFailedWrite) stopWaiting();
    });
    function stopWaiting(): void {
      unsubscribe();
      resolve();
    }
    void write.then(stopWaiting);
  });
}
