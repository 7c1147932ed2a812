import { z } from 'zod';

import { createPersistedStore } from './persistence/createPersistedStore';

/** The badge and level animations that have played on this device. */
export const useCelebrationStore = createPersistedStore(
  'celebrations',
  z.object({ playedIds: z.array(z.string()) }),
  { playedIds: [] },
);
