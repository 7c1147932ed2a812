import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignInFlow } from '../../hooks/account/useSignIn';
import { Button } from '../common/Button';
import { LegalTerms } from '../settings/LegalTerms';
import { DisplayNameField } from './DisplayNameField';
import { SignInStep } from './SignInStep';

export function DisplayNameStep({ flow }: { flow: SignInFlow }): ReactElement {
  const { t } = useTranslation();
  return (
    <SignInStep
      heading={t('account:create.title')}
      message={t('account:create.message', { email: flow.email })}
      navigationButton="back"
      onNavigate={flow.returnToEmail}
      footnote={<LegalTerms message={t('account:create.agreement')} />}
      actions={
        <Button label={t('account:create.submit')} isLoading={flow.isRunning} onPress={flow.createAccount} />
      }
    >
      <DisplayNameField
        value={flow.displayName}
        onChangeText={flow.setDisplayName}
        onSubmitEditing={flow.createAccount}
        errorMessage={flow.errorMessage}
      />
    </SignInStep>
  );
}
