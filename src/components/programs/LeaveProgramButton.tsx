import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { leaveProgram } from '../../store/enrollmentStore';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function LeaveProgramButton(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label={t('programs:leave.label')} variant="destructive" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('programs:leave.title')}
        message={t('programs:leave.message')}
        confirmLabel={t('programs:leave.confirm')}
        onConfirm={leaveProgram}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
