import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { getStorage, registerStoreLoader } from './hydration';

type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Applies `changes` at once, and resolves when the new state is stored. */
  saveState(changes: Partial<State>): Promise<void>;
};

export function createPersistedStore<State extends object>(
  key: string,
  schema: z.ZodType<State>,
  initialState: NoInfer<State>,
): PersistedStore<State> {
  const store = create<State>(() => initialState);
  registerStoreLoader(key, async (storage) => {
    store.setState((await storage.readValue(key, schema)) ?? initialState, true);
  });

  function saveState(changes: Partial<State>): Promise<void> {
    store.setState(changes);
    return getStorage().writeValue(key, store.getState());
  }
  return Object.assign(store, { saveState });
}
