import { z } from 'zod';

import { manualLogSchema } from '../domain/training/manualLog';
import { createPersistedStore } from './persistence/createPersistedStore';

/** Holds a new log while it is typed, so that it survives the app being closed mid-workout. */
export const useManualLogDraftStore = createPersistedStore(
  'manualLogDraft',
  z.object({ draft: manualLogSchema.nullable() }),
  { draft: null },
);

/** Removes the draft, unless a log other than `sessionId` has replaced it. */
export async function clearDraft(sessionId: string): Promise<void> {
  if (useManualLogDraftStore.getState().draft?.sessionId === sessionId)
    await useManualLogDraftStore.saveState({ draft: null });
}
