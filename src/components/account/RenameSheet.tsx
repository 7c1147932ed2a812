import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountAction } from '../../hooks/account/useAccountAction';
import { useAccountSession } from '../../hooks/account/useAccountSession';
import { validateDisplayName } from '../../hooks/account/validateDisplayName';
import { useAccountProfile } from '../../hooks/queries/profileQueries';
import { ConfirmSheet } from '../common/ConfirmSheet';
import type { SheetProps } from '../common/Sheet';
import { DisplayNameField } from './DisplayNameField';

export function RenameSheet(sheetProps: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useAccountSession();
  const { isRunning, errorMessage, setErrorMessage, runAction } = useAccountAction();
  const currentName = useAccountProfile().data?.displayName;
  const [draftName, setDraftName] = useState<string>();
  const displayName = draftName ?? currentName ?? '';

  function saveName(): void {
    const validationMessage = validateDisplayName(displayName);
    if (validationMessage) return setErrorMessage(validationMessage);
    runAction(async () => {
      await api.PATCH('/api/v1/me', { body: { displayName } });
      await queryClient.invalidateQueries();
      setDraftName(undefined);
      sheetProps.onClose();
    });
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('account:name.change')}
      confirmLabel={t('common:actions.save')}
      isLoading={isRunning}
      onConfirm={saveName}
    >
      <DisplayNameField
        value={displayName}
        onChangeText={setDraftName}
        onSubmitEditing={saveName}
        errorMessage={errorMessage}
      />
    </ConfirmSheet>
  );
}
