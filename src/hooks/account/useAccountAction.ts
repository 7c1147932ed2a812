import { useRef, useState } from 'react';

import { formatAccountError } from '../../i18n/formatAccountError';
import { showToast } from '../../store/toastStore';

interface AccountAction {
  isRunning: boolean;
  errorMessage: string | undefined;
  setErrorMessage(message: string | undefined): void;
  /** Does nothing while an earlier action is running. */
  runAction(performAction: () => Promise<void>): void;
}

/** Tracks an action that the user waits for. A failure becomes `errorMessage`, or a toast. */
export function useAccountAction(errorDisplay: 'inline' | 'toast' = 'inline'): AccountAction {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isRunningRef = useRef(false);

  async function runAction(performAction: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await performAction();
    } catch (error) {
      const message = formatAccountError(error);
      if (errorDisplay === 'toast') showToast({ message });
      else setErrorMessage(message);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, errorMessage, setErrorMessage, runAction };
}
