import { useTranslation } from 'react-i18next';

import { readBody } from '../../api/client';
import type { Invite } from '../../api/types';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../store/toastStore';
import { useAccountAction } from '../account/useAccountAction';
import { useAccountSession } from '../account/useAccountSession';

interface InviteSharing {
  isRunning: boolean;
  shareLink(): void;
  copyLink(): void;
}

/** Shares `existingInvite`, or else a link that the server creates. */
export function useInviteSharing(existingInvite?: Invite): InviteSharing {
  const { t } = useTranslation();
  const { clipboard, messageSharing } = useServices();
  const { api, queryClient } = useAccountSession();
  const { isRunning, runAction } = useAccountAction('toast');

  async function getInviteUrl(): Promise<string> {
    if (existingInvite) return existingInvite.url;
    const { url } = await readBody(api.POST('/api/v1/invites'));
    void queryClient.invalidateQueries({ queryKey: ['invites'] });
    return url;
  }

  return {
    isRunning,
    shareLink: () =>
      runAction(async () =>
        messageSharing.shareMessage(t('social:invite.shareMessage', { url: await getInviteUrl() })),
      ),
    copyLink: () =>
      runAction(async () => {
        await clipboard.writeText(await getInviteUrl());
        showToast({ message: t('social:invite.copied') });
      }),
  };
}
