import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useAccountSessionStore } from '../../api/accountSession';
import { AccountSessionContext } from '../../hooks/account/useAccountSession';

/** Renders `children` with the account's session and query cache, or `fallback` while signed out. */
export function SignedIn({ fallback, children }: { fallback?: ReactNode; children: ReactNode }): ReactNode {
  const session = useAccountSessionStore((state) => state.session);
  if (!session) return fallback;
  return (
    <AccountSessionContext key={session.token} value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </AccountSessionContext>
  );
}
