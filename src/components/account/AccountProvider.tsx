import { useEffect, type ReactNode } from 'react';

import { useAccountStartup } from '../../hooks/account/useAccountStartup';
import { useAutomaticBackup } from '../../hooks/backup/useAutomaticBackup';
import { useAccountProfile } from '../../hooks/queries/profileQueries';
import { useInviteLinkCapture } from '../../hooks/social/useInviteLinkCapture';
import { useLiveUpdates } from '../../hooks/social/useLiveUpdates';
import { useTotalsUpload } from '../../hooks/social/useTotalsUpload';
import { setInviteGrants } from '../../store/entitlementStore';
import { SignedIn } from './SignedIn';

/** Runs the work that continues on every screen while the user is signed in. */
function SignedInEffects(): null {
  const inviteGrants = useAccountProfile().data?.inviteGrants;
  useEffect(() => {
    if (inviteGrants) void setInviteGrants(inviteGrants);
  }, [inviteGrants]);
  useLiveUpdates();
  useTotalsUpload();
  useAutomaticBackup();
  return null;
}

export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const isReady = useAccountStartup();
  useInviteLinkCapture();
  if (!isReady) return null;
  return (
    <>
      <SignedIn>
        <SignedInEffects />
      </SignedIn>
      {children}
    </>
  );
}
