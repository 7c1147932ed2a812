import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignInFlow } from '../../hooks/account/useSignIn';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { TextField } from '../common/TextField';
import { StepHeading } from './StepHeading';

export function EmailStep({ flow }: { flow: SignInFlow }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      navigationButton="close"
      footer={<Button label={t('account:email.submit')} isLoading={flow.isRunning} onPress={flow.sendCode} />}
    >
      <StepHeading icon={Mail} title={t('account:email.title')} message={t('account:email.message')} />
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
    </Screen>
  );
}
