import { createContext, useContext } from 'react';

import type { AccountSession } from '../../api/accountSession';

export const AccountSessionContext = createContext<AccountSession | null>(null);

export function useAccountSession(): AccountSession {
  const session = useContext(AccountSessionContext);
  if (!session) throw new Error('useAccountSession must be called inside SignedIn');
  return session;
}
