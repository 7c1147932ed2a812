import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAccountSessionStore, type AccountSession } from '../../api/accountSession';
import { readBody } from '../../api/client';
import type { Schemas } from '../../api/types';
import { removeReceivedInvite } from '../../store/receivedInviteStore';
import { useAccountAction } from '../account/useAccountAction';
import { isUnusableInviteError } from './useInvitePreview';

interface InviteAcceptance {
  result: Schemas['InviteAcceptanceRead'] | null;
  /** The refusal of an invite that the preview could not detect, such as the user's own. */
  unusableError: unknown;
  isSignedIn: boolean;
  isRunning: boolean;
  errorMessage: string | undefined;
  /** When signed out, opens sign-in and accepts the invite afterwards. */
  acceptInvite(): void;
}

export function useInviteAcceptance(token: string): InviteAcceptance {
  const navigation = useNavigation();
  const session = useAccountSessionStore((state) => state.session);
  const { isRunning, errorMessage, runAction } = useAccountAction();
  const [result, setResult] = useState<InviteAcceptance['result']>(null);
  const [unusableError, setUnusableError] = useState<unknown>(null);
  const isAwaitingSignIn = useRef(false);

  async function sendAcceptance({ api, queryClient }: AccountSession): Promise<void> {
    try {
      setResult(
        await readBody(api.POST('/api/v1/invite-links/{token}/accept', { params: { path: { token } } })),
      );
      removeReceivedInvite(token);
      void queryClient.invalidateQueries();
    } catch (error) {
      if (!isUnusableInviteError(error)) throw error;
      removeReceivedInvite(token);
      setUnusableError(error);
    }
  }

  function acceptInvite(): void {
    isAwaitingSignIn.current = session === null;
    if (session) runAction(() => sendAcceptance(session));
    else navigation.navigate('SignIn');
  }

  const continueAfterSignIn = useEffectEvent(() => {
    if (isAwaitingSignIn.current) acceptInvite();
  });
  useEffect(() => {
    if (session) continueAfterSignIn();
  }, [session]);

  return { result, unusableError, isSignedIn: session !== null, isRunning, errorMessage, acceptInvite };
}
