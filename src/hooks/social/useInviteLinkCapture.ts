import { useEffect } from 'react';
import { Linking } from 'react-native';

import { parseInviteToken } from '../../domain/social/inviteLink';
import { addReceivedInvite } from '../../store/receivedInviteStore';

function storeInviteLink(url: string | null): void {
  const token = parseInviteToken(url ?? '');
  if (token) addReceivedInvite(token);
}

/** Stores an invite link as it arrives, so that it survives a restart before its screen can open. */
export function useInviteLinkCapture(): void {
  useEffect(() => {
    void Linking.getInitialURL().then(storeInviteLink);
    const subscription = Linking.addEventListener('url', ({ url }) => storeInviteLink(url));
    return () => subscription.remove();
  }, []);
}
