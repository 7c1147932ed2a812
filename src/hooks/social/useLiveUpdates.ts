import i18next from 'i18next';
import { useEffect } from 'react';

import { EventSocket } from '../../api/EventSocket';
import type { ServerEvent } from '../../api/types';
import { PROFILE_QUERY_KEY } from '../../api/writes';
import { isolateName } from '../../i18n/isolateName';
import { navigationRef } from '../../navigation/navigationRef';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../store/toastStore';
import { useAccountSession } from '../account/useAccountSession';
import { useIsDeviceOnline } from '../account/useIsOffline';
import { useIsForeground } from '../useIsForeground';

/** The query key prefixes that each event makes stale. An empty prefix matches every query. */
const STALE_QUERY_KEYS: Record<ServerEvent['type'], string[][]> = {
  ready: [[]],
  heartbeat: [],
  cheer_received: [['cheers']],
  friend_added: [['friends'], ['invites'], ['rankings']],
  friends_changed: [['friends'], ['cheers'], ['rankings']],
  reward_granted: [PROFILE_QUERY_KEY],
  leaderboard_changed: [['friends'], ['challenges'], ['rankings']],
};

function formatEvent(event: ServerEvent): string | null {
  switch (event.type) {
    case 'cheer_received':
      return i18next.t('social:cheers.received', { name: isolateName(event.cheer.sender.displayName) });
    case 'reward_granted':
      // The invite screen shows the invitee's reward itself.
      if (navigationRef.current?.getRootState()?.routes.some(({ name }) => name === 'Invite')) return null;
      return i18next.t('social:accept.rewardReceived', { count: event.grant.days });
    default:
      return null;
  }
}

/** Keeps the event socket open while the app is in the foreground and online. */
export function useLiveUpdates(): void {
  const { apiTransport } = useServices();
  const { token, queryClient } = useAccountSession();
  const isForeground = useIsForeground();
  const isOnline = useIsDeviceOnline();

  useEffect(() => {
    if (!isForeground || !isOnline) return;
    const socket = new EventSocket(apiTransport, token, {
      onEvent: (event) => {
        // A newer server can send an event type that this version does not know.
        for (const queryKey of STALE_QUERY_KEYS[event.type] ?? [])
          void queryClient.invalidateQueries({ queryKey });
        const message = formatEvent(event);
        if (message) showToast({ message });
      },
      // The response distinguishes a revoked token from a suspension or an outage.
      onDisconnect: () => void queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY }),
    });
    socket.open();
    return () => socket.close();
  }, [apiTransport, token, queryClient, isForeground, isOnline]);
}
