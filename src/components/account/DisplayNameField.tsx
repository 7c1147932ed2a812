import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../common/AppText';
import { TextField, type TextFieldProps } from '../common/TextField';

export function DisplayNameField(fieldProps: Omit<TextFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        testID="display-name-field"
        label={t('account:name.label')}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        {...fieldProps}
      />
      <AppText variant="label" color="textSecondary">
        {t('account:name.hint')}
      </AppText>
    </>
  );
}
