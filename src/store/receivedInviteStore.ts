import { z } from 'zod';

import { createPersistedStore } from './persistence/createPersistedStore';

/** Tokens of invite links that were opened on this device and are neither accepted nor declined. */
export const useReceivedInviteStore = createPersistedStore(
  'receivedInvites',
  z.object({ tokens: z.array(z.string()) }),
  { tokens: [] },
);

export function addReceivedInvite(token: string): void {
  const { tokens } = useReceivedInviteStore.getState();
  if (!tokens.includes(token)) void useReceivedInviteStore.saveState({ tokens: [...tokens, token] });
}

export function removeReceivedInvite(token: string): void {
  const { tokens } = useReceivedInviteStore.getState();
  void useReceivedInviteStore.saveState({ tokens: tokens.filter((otherToken) => otherToken !== token) });
}
