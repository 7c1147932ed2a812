import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createApiClient, readBody } from '../../api/client';
import { ApiError, hasErrorCode } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { parseInviteToken } from '../../domain/social/inviteLink';
import { useServices } from '../../services/ServicesContext';
import { addReceivedInvite, removeReceivedInvite } from '../../store/receivedInviteStore';

export function isUnusableInviteError(error: unknown): boolean {
  return hasErrorCode(error, 'invite_not_found', 'invite_expired', 'invite_full', 'own_invite');
}

/** Loads an invite without an account, and keeps it among the pending invites while it can be used. */
export function useInvitePreview(token: string): UseQueryResult<Schemas['InvitePreviewRead']> {
  const { apiTransport } = useServices();
  const [anonymousQueryClient] = useState(() => new QueryClient());
  const preview = useQuery(
    {
      queryKey: ['invitePreview', token],
      queryFn: () => {
        if (parseInviteToken(token) !== token) throw new ApiError(404, 'invite_not_found');
        const api = createApiClient({ transport: apiTransport });
        return readBody(api.GET('/api/v1/invite-links/{token}', { params: { path: { token } } }));
      },
      networkMode: 'always',
      retry: false,
      gcTime: 0,
    },
    anonymousQueryClient,
  );

  const isUnusable = isUnusableInviteError(preview.error);
  useEffect(() => (isUnusable ? removeReceivedInvite(token) : addReceivedInvite(token)), [token, isUnusable]);
  return preview;
}
