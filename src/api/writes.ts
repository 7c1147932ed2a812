import type { QueryClient } from '@tanstack/react-query';

import { readBody, type ApiClient } from './client';
import type { AccountProfile, Person, Schemas } from './types';
import { uploadTotals } from './uploadTotals';

export const PROFILE_QUERY_KEY = ['profile'];

/** A write that is stored until the server answers it. Each one is safe to replay. */
export type QueuedWrite =
  | { type: 'setVisibility'; isVisible: boolean }
  | { type: 'uploadTotals' }
  | { type: 'cheer'; id: string; person: Person }
  | { type: 'report'; id: string; person: Person; reason: Schemas['ReportReason']; text: string }
  | { type: 'block' | 'unblock' | 'removeFriend'; person: Person }
  | { type: 'joinChallenge' | 'leaveChallenge'; challengeId: string }
  | { type: 'revokeInvite'; inviteId: string };

/** Returns the writes that the server has not answered, oldest first. */
export function listPendingWrites(queryClient: QueryClient): QueuedWrite[] {
  const mutations = queryClient.getMutationCache().findAll({ status: 'pending' });
  return mutations.map((mutation) => mutation.state.variables as QueuedWrite);
}

/** Returns the user's latest unsent choice, if there is one. */
export function findPendingVisibility(pendingWrites: QueuedWrite[]): boolean | undefined {
  return pendingWrites.filter((write) => write.type === 'setVisibility').at(-1)?.isVisible;
}

export async function sendWrite(
  api: ApiClient,
  queryClient: QueryClient,
  write: QueuedWrite,
): Promise<unknown> {
  switch (write.type) {
    case 'setVisibility': {
      // Replaying an "on" that precedes an "off" would show the user for a moment.
      const isVisible = findPendingVisibility(listPendingWrites(queryClient)) ?? write.isVisible;
      const profile = await readBody(api.PUT('/api/v1/me/visibility', { body: { isVisible } }));
      return queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
    }
    case 'uploadTotals':
      return queryClient.getQueryData<AccountProfile>(PROFILE_QUERY_KEY)?.isVisible
        ? uploadTotals(api)
        : null;
    case 'cheer':
      return api.POST('/api/v1/cheers', { body: { id: write.id, recipientId: write.person.id } });
    case 'report':
      return api.POST('/api/v1/reports', {
        body: { id: write.id, targetUserId: write.person.id, reason: write.reason, text: write.text },
      });
    case 'block':
      return api.PUT('/api/v1/blocks/{user_id}', { params: { path: { user_id: write.person.id } } });
    case 'unblock':
      return api.DELETE('/api/v1/blocks/{user_id}', { params: { path: { user_id: write.person.id } } });
    case 'removeFriend':
      return api.DELETE('/api/v1/friends/{user_id}', { params: { path: { user_id: write.person.id } } });
    case 'joinChallenge':
      return api.PUT('/api/v1/challenges/{challenge_id}/participation', {
        params: { path: { challenge_id: write.challengeId } },
      });
    case 'leaveChallenge':
      return api.DELETE('/api/v1/challenges/{challenge_id}/participation', {
        params: { path: { challenge_id: write.challengeId } },
      });
    case 'revokeInvite':
      return api.DELETE('/api/v1/invites/{invite_id}', { params: { path: { invite_id: write.inviteId } } });
  }
}
