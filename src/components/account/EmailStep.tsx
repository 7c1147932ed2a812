import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignInFlow } from '../../hooks/account/useSignIn';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';
import { SignInStep } from './SignInStep';

export function EmailStep({ flow }: { flow: SignInFlow }): ReactElement {
  const { t } = useTranslation();
  return (
    <SignInStep
      heading={t('account:email.title')}
      message={t('account:email.message')}
      navigationButton="close"
      actions={
        <Button label={t('account:email.submit')} isLoading={flow.isRunning} onPress={flow.sendCode} />
      }
    >
      <TextField
        testID="email-field"
        label={t('account:email.label')}
        value={flow.email}
        onChangeText={flow.setEmail}
        onSubmitEditing={flow.sendCode}
        errorMessage={flow.errorMessage}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        inputMode="email"
        enterKeyHint="send"
      />
    </SignInStep>
  );
}
