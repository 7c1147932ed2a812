import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { signIn } from '../../api/authentication';
import { createApiClient, readBody } from '../../api/client';
import { ApiError, hasErrorCode, isTransientError } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { CODE_LENGTH, extractCode, parseEmail } from '../../domain/social/signInFields';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../store/toastStore';
import { useAccountAction } from './useAccountAction';
import { validateDisplayName } from './validateDisplayName';

type SignInStepName = 'email' | 'code' | 'displayName';

export interface SignInFlow {
  step: SignInStepName;
  email: string;
  code: string;
  displayName: string;
  /** Increases each time a code is sent. */
  sentCodeCount: number;
  isRunning: boolean;
  errorMessage: string | undefined;
  setEmail(text: string): void;
  setDisplayName(text: string): void;
  sendCode(): void;
  /** Submits the code as soon as it is complete. */
  changeCode(text: string): void;
  pasteCode(): void;
  createAccount(): void;
  returnToEmail(): void;
}

export function useSignIn(onComplete: () => void): SignInFlow {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const { isRunning, errorMessage, setErrorMessage, runAction } = useAccountAction();
  const [api] = useState(() => createApiClient({ transport: services.apiTransport }));
  const [step, setStep] = useState<SignInStepName>('email');
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [displayName, setDisplayName] = useState('');
  const [signupToken, setSignupToken] = useState('');
  const [sentCodeCount, setSentCodeCount] = useState(0);

  async function completeSignIn(credentials: Schemas['SessionRead']): Promise<void> {
    await signIn(services, credentials);
    onComplete();
  }

  function sendCode(): void {
    const parsedEmail = parseEmail(email);
    if (parsedEmail === null) return setErrorMessage(t('account:email.invalid'));
    runAction(async () => {
      await api.POST('/api/v1/auth/codes', { body: { email: parsedEmail, language: i18n.language } });
      if (step === 'code') showToast({ message: t('account:code.resent') });
      setEmail(parsedEmail);
      setCode('');
      setSentCodeCount(sentCodeCount + 1);
      setStep('code');
    });
  }

  async function verifyCode(completeCode: string): Promise<void> {
    try {
      await completeSignIn(
        await readBody(api.POST('/api/v1/auth/sessions', { body: { email, code: completeCode } })),
      );
    } catch (error) {
      if (!isTransientError(error)) setCode('');
      if (!(error instanceof ApiError && error.details.signupToken)) throw error;
      setSignupToken(error.details.signupToken);
      setStep('displayName');
    }
  }

  function changeCode(text: string): void {
    const nextCode = extractCode(text);
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH) runAction(() => verifyCode(nextCode));
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = extractCode(await services.clipboard.readText());
    if (pastedCode.length === CODE_LENGTH) changeCode(pastedCode);
    else setErrorMessage(t('account:code.notOnClipboard'));
  }

  function createAccount(): void {
    const validationMessage = validateDisplayName(displayName);
    if (validationMessage) return setErrorMessage(validationMessage);
    runAction(async () => {
      try {
        await completeSignIn(
          await readBody(api.POST('/api/v1/auth/accounts', { body: { signupToken, displayName } })),
        );
      } catch (error) {
        if (hasErrorCode(error, 'invalid_signup_token')) setStep('email');
        throw error;
      }
    });
  }

  function returnToEmail(): void {
    setErrorMessage(undefined);
    setStep('email');
  }

  const state = { step, email, code, displayName, sentCodeCount, isRunning, errorMessage };
  return {
    ...state,
    setEmail,
    setDisplayName,
    sendCode,
    changeCode,
    pasteCode,
    createAccount,
    returnToEmail,
  };
}
