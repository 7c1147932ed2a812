import { useEffect, useRef } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useStorageStatusStore } from '../../store/persistence/storageStatusStore';

/** Reports each quarantined or unreadable value once. Its key is left out, because it can name a month of training. */
export function useStorageReports(): void {
  const { crashReporter } = useServices();
  const readProblemsByKey = useStorageStatusStore((status) => status.readProblemsByKey);
  const reportedKeys = useRef(new Set<string>());

  useEffect(() => {
    for (const [key, problem] of Object.entries(readProblemsByKey)) {
      if (reportedKeys.current.has(key)) continue;
      reportedKeys.current.add(key);
      crashReporter.reportError(
        new Error(`Stored value is unreadable, problem=${problem}`),
        `storage.${problem}`,
      );
    }
  }, [crashReporter, readProblemsByKey]);
}
