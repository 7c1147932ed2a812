import { getLocalDate } from '../domain/dates';
import {
  calculateChangedTotals,
  selectRetainedTotals,
  type SharedTotal,
} from '../domain/social/sharedTotals';
import { selectIsHistoryOwner, useAccountStore } from '../store/accountStore';
import { getDeviceId } from '../store/deviceStore';
import { useHistoryStore } from '../store/historyStore';
import type { ApiClient } from './client';

const MAX_TOTALS_PER_REQUEST = 500;

export function listChangedTotals(): SharedTotal[] {
  const account = useAccountStore.getState();
  if (!selectIsHistoryOwner(account)) return [];
  return calculateChangedTotals({
    ...useHistoryStore.getState(),
    uploadedTotals: account.uploadedTotals,
    ownDeviceId: getDeviceId(),
    today: getLocalDate(Date.now()),
  });
}

export async function uploadTotals(api: ApiClient): Promise<void> {
  const changedTotals = listChangedTotals();
  for (let index = 0; index < changedTotals.length; index += MAX_TOTALS_PER_REQUEST) {
    const items = changedTotals.slice(index, index + MAX_TOTALS_PER_REQUEST);
    await api.PUT('/api/v1/totals', { body: { items } });
    const allTotals = [...useAccountStore.getState().uploadedTotals, ...items];
    void useAccountStore.saveState({
      uploadedTotals: selectRetainedTotals(allTotals, getLocalDate(Date.now())),
    });
  }
}
