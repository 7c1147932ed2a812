import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '../../api/authentication';
import { useAccountAction } from '../../hooks/account/useAccountAction';
import { useUnsentChangeCount } from '../../hooks/queries/queuedWrites';
import { useServices } from '../../services/ServicesContext';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';
import type { SheetProps } from '../common/Sheet';

export function SignOutSheet(sheetProps: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction } = useAccountAction('toast');
  const count = useUnsentChangeCount();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('account:signOut.title')}
      message={t('account:signOut.message')}
      confirmLabel={t('account:signOut.action')}
      onConfirm={() => runAction(() => signOut(services))}
    >
      {count > 0 && (
        <Notice icon={TriangleAlert} color="warning" message={t('account:signOut.unsent', { count })} />
      )}
    </ConfirmSheet>
  );
}
