import { createUpdatedAt } from '../domain/dates';
import { profileSchema, type Profile } from '../domain/training/profile';
import { createPersistedStore } from './persistence/createPersistedStore';

export const useProfileStore = createPersistedStore('profile', profileSchema, {
  weightKg: null,
  units: 'kg',
  updatedAt: null,
});

export function updateProfile(changes: Partial<Omit<Profile, 'updatedAt'>>): Promise<void> {
  const updatedAt = createUpdatedAt(Date.now(), useProfileStore.getState().updatedAt);
  return useProfileStore.saveState({ ...changes, updatedAt });
}
