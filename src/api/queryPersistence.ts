import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClient,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import { MS_PER_DAY } from '../domain/dates';
import { getStorage } from '../store/persistence/hydration';

const STORAGE_KEY = 'queries';
/** Limits cached reads only. Queued writes never expire. */
const MAX_QUERY_AGE_MS = 30 * MS_PER_DAY;

const entrySchema = z.looseObject({ state: z.looseObject({}) });
const persistedClientSchema = z
  .object({
    timestamp: z.number(),
    buster: z.string(),
    clientState: z.object({ queries: z.array(entrySchema), mutations: z.array(entrySchema) }),
  })
  .nullable();

const persister: Persister = {
  persistClient: (client) => void getStorage().writeValue(STORAGE_KEY, client),
  restoreClient: async () =>
    ((await getStorage().readValue(STORAGE_KEY, persistedClientSchema)) as PersistedClient | null) ??
    undefined,
  removeClient: () => void getStorage().writeValue(STORAGE_KEY, null),
};

/**
 * Restores the cached reads and queued writes of `userId`, discarding those of any other account, and stores
 * each later change. Resolves to a function that stops storing.
 */
export async function startQueryPersistence(queryClient: QueryClient, userId: string): Promise<() => void> {
  const [stopPersistence, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: userId,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateMutation: ({ state }) => state.status === 'pending',
      shouldDehydrateQuery: ({ state }) =>
        state.data !== undefined && Date.now() - state.dataUpdatedAt < MAX_QUERY_AGE_MS,
    },
  });
  await restoration;
  return stopPersistence;
}
