import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE_LENGTH } from '../../domain/social/signInFields';
import type { SignInFlow } from '../../hooks/account/useSignIn';
import { formatClock } from '../../i18n/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { CodeField } from './CodeField';
import { SignInStep } from './SignInStep';

const RESEND_DELAY_SECONDS = 30;

function ResendButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  useEffect(() => {
    // Timers stop while the user is in their mail app, so the time comes from the clock.
    const deadlineMs = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.round((deadlineMs - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, []);

  if (remainingSeconds === 0)
    return <Button label={t('account:code.resend')} variant="text" onPress={onPress} />;
  return (
    <AppText variant="label" color="textSecondary" isNumeric isCentered>
      {t('account:code.resendIn', { time: formatClock(remainingSeconds) })}
    </AppText>
  );
}

export function CodeStep({ flow }: { flow: SignInFlow }): ReactElement {
  const { t } = useTranslation();
  return (
    <SignInStep
      heading={t('account:code.title')}
      message={t('account:code.message', { email: flow.email })}
      navigationButton="back"
      onNavigate={flow.returnToEmail}
    >
      <CodeField code={flow.code} errorMessage={flow.errorMessage} onChangeText={flow.changeCode} />
      {flow.code.length === CODE_LENGTH ? (
        <Button
          label={t('common:actions.continue')}
          isLoading={flow.isRunning}
          onPress={() => flow.changeCode(flow.code)}
        />
      ) : (
        <Button
          label={t('account:code.paste')}
          variant="secondary"
          icon={ClipboardPaste}
          isLoading={flow.isRunning}
          onPress={flow.pasteCode}
        />
      )}
      <ResendButton key={flow.sentCodeCount} onPress={flow.sendCode} />
    </SignInStep>
  );
}
