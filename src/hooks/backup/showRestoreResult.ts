import i18next from 'i18next';

import type { RestoreResult } from '../../store/snapshot';
import { showToast } from '../../store/toastStore';

export function showRestoreResult({ addedSessionCount: count }: RestoreResult): void {
  showToast({
    message: count > 0 ? i18next.t('backup:restored', { count }) : i18next.t('backup:restoredNothingNew'),
  });
}
