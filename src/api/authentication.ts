import { noop } from '@tanstack/react-query';

import type { AccountServices } from '../services/accountServices';
import type { Services } from '../services/types';
import { assignHistoryToAccount, SIGNED_OUT_STATE, useAccountStore } from '../store/accountStore';
import { setInviteGrants } from '../store/entitlementStore';
import { eraseLocalData } from '../store/eraseLocalData';
import {
  endAccountSession,
  startAccountSession,
  useAccountSessionStore,
  type AccountSession,
} from './accountSession';
import { createApiClient } from './client';
import type { Schemas } from './types';

/** Binds a token to its account, because a failed write can leave another account's `userId` in storage. */
function createTokenPrefix(userId: string): string {
  return `${userId}:`;
}

async function readToken({ tokenStorage }: AccountServices, userId: string): Promise<string | null> {
  const prefix = createTokenPrefix(userId);
  const storedText = await tokenStorage.readToken().catch(() => null);
  return storedText?.startsWith(prefix) ? storedText.slice(prefix.length) : null;
}

export async function signIn(
  services: AccountServices,
  { token, profile }: Schemas['SessionRead'],
): Promise<void> {
  await services.tokenStorage.saveToken(createTokenPrefix(profile.id) + token);
  void useAccountStore.saveState({ ...SIGNED_OUT_STATE, userId: profile.id });
  if (useAccountStore.getState().historyOwnerId === null) assignHistoryToAccount();
  await startAccountSession(services, { userId: profile.id, token, profile });
}

/** Continues the stored sign-in at launch. Without one it makes no request. */
export async function restoreSignIn(services: AccountServices): Promise<void> {
  // The iOS keychain outlives the app, so a token without `userId` is from an earlier installation.
  const { userId } = useAccountStore.getState();
  if (userId === null) return;
  const token = await readToken(services, userId);
  if (token === null) void useAccountStore.saveState(SIGNED_OUT_STATE);
  else await startAccountSession(services, { userId, token });
}

/** Discards queued writes and the account's Pro days. Workouts stay. It also works offline. */
export async function signOut(services: AccountServices): Promise<void> {
  const { session } = useAccountSessionStore.getState();
  if (!session) return;
  session.queryClient.getMutationCache().clear();
  void setInviteGrants([]);
  // If this request fails, the token is deleted here anyway and expires on the server.
  createApiClient({ transport: services.apiTransport, token: session.token })
    .DELETE('/api/v1/auth/sessions/current')
    .catch(noop);
  await endAccountSession(services);
}

/** Deletes the account, and erases local data only after the server has confirmed. */
export async function deleteAccount(services: Services, { token }: AccountSession): Promise<void> {
  void useAccountStore.saveState({ hasUnconfirmedDeletion: true });
  // The deletion revokes the token, and the first 401 aborts every request of the session's own client.
  await createApiClient({ transport: services.apiTransport, token }).DELETE('/api/v1/me');
  await eraseLocalData(services);
}
