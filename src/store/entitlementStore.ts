import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import {
  applyEntitlement,
  entitlementCacheSchema,
  type Entitlement,
  type InviteGrant,
} from '../domain/pro/entitlement';
import { calculateProStatus, type ProStatus } from '../domain/pro/proStatus';
import type { Billing } from '../services/billing';
import { createPersistedStore } from './persistence/createPersistedStore';

const cacheStore = createPersistedStore('entitlement', entitlementCacheSchema, {
  entitlement: null,
  endedPeriods: [],
  inviteGrants: [],
});

/** Increases with each query and save, so that a slow query cannot overwrite a newer result. */
let latestRevision = 0;

function getProStatus(): ProStatus {
  return calculateProStatus(cacheStore.getState(), Date.now());
}

export const useProStatusStore = create<ProStatus>(getProStatus);

/** Recalculates `useProStatusStore` for the current time. */
export function updateProStatus(): void {
  const status = getProStatus();
  if (!shallow(status, useProStatusStore.getState())) useProStatusStore.setState(status);
}

cacheStore.subscribe(updateProStatus);

export function getIsPro(): boolean {
  return useProStatusStore.getState().isPro;
}

/** Replaces the cached grants with the account's complete list. */
export function setInviteGrants(inviteGrants: InviteGrant[]): Promise<void> {
  return cacheStore.saveState({ inviteGrants });
}

export function saveEntitlement(entitlement: Entitlement | null): Promise<void> {
  latestRevision += 1;
  return cacheStore.saveState(applyEntitlement(cacheStore.getState(), entitlement, Date.now()));
}

/** Caches the entitlement that the store reports now. */
export async function refreshEntitlement(billing: Billing): Promise<void> {
  latestRevision += 1;
  const revision = latestRevision;
  try {
    const entitlement = await billing.getEntitlement();
    if (revision === latestRevision) await saveEntitlement(entitlement);
  } catch {
    // The store is unreachable, so the cached entitlement stays in effect.
  }
}
