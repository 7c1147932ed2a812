import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountSessionStore, type AccountSession } from '../../api/accountSession';
import { deleteAccount } from '../../api/authentication';
import { useAccountAction } from '../../hooks/account/useAccountAction';
import { formatAccountError } from '../../i18n/formatAccountError';
import { useServices } from '../../services/ServicesContext';
import { eraseLocalData } from '../../store/eraseLocalData';
import { showToast } from '../../store/toastStore';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { CloudEraseNotice } from '../integrations/CloudEraseNotice';

/** Erases local data. With `session` it deletes that account first. */
export function EraseRow({ session }: { session?: AccountSession }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { isRunning, errorMessage, runAction } = useAccountAction();
  const [isOpen, setIsOpen] = useState(false);
  const textKey = session ? 'delete' : 'erase';

  async function eraseData(): Promise<void> {
    try {
      await (session ? deleteAccount(services, session) : eraseLocalData(services));
    } catch (error) {
      // The end of `session` unmounts this row, and its inline error message with it.
      if (session && !useAccountSessionStore.getState().session)
        showToast({ message: formatAccountError(error) });
      throw error;
    }
    setIsOpen(false);
    showToast({ message: t(`account:${textKey}.done`) });
  }

  return (
    <>
      <ListRow
        title={t(`account:${textKey}.action`)}
        icon={Trash}
        isDestructive
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        title={t(`account:${textKey}.title`)}
        message={t(`account:${textKey}.message`)}
        confirmLabel={t(`account:${textKey}.confirm`)}
        isDestructive
        isLoading={isRunning}
        onConfirm={() => runAction(eraseData)}
        onClose={() => setIsOpen(false)}
      >
        <CloudEraseNotice />
        <Notice icon={Info} message={t('account:delete.subscription')} />
        {errorMessage !== undefined && <Notice icon={TriangleAlert} color="error" message={errorMessage} />}
      </ConfirmSheet>
    </>
  );
}
