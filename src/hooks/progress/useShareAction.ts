import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../store/toastStore';

interface ShareAction {
  isSharing: boolean;
  startSharing(): void;
}

/** Runs one `shareContent` at a time, and shows a toast when it fails. */
export function useShareAction(shareContent: () => Promise<void>): ShareAction {
  const { t } = useTranslation();
  const [isSharing, setIsSharing] = useState(false);

  function startSharing(): void {
    if (isSharing) return;
    setIsSharing(true);
    shareContent()
      .catch(() => showToast({ message: t('progress:shareFailed') }))
      .finally(() => setIsSharing(false));
  }

  return { isSharing, startSharing };
}
