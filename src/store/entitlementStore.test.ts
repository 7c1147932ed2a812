import { setUpServices } from '../../test/renderWithServices';
import { getIsPro, refreshEntitlement, saveEntitlement, setInviteGrants } from './entitlementStore';
import { hydrateStores } from './persistence/hydration';

const LIFETIME_PLAN = { planId: 'lifetime', startedAtMs: 0, expiresAtMs: null, willRenew: false };

test('keeps the cached entitlement when the store is unreachable', async () => {
  const { billing } = await setUpServices();
  await saveEntitlement(LIFETIME_PLAN);
  billing.setOutcome('unreachable');

  await refreshEntitlement(billing);

  expect(getIsPro()).toBe(true);
});

test('ignores the result of a query that started before a purchase', async () => {
  const { billing } = await setUpServices();

  await Promise.all([refreshEntitlement(billing), saveEntitlement(LIFETIME_PLAN)]);

  expect(getIsPro()).toBe(true);
});

test('keeps invite days across a restart', async () => {
  const { storage } = await setUpServices();
  await setInviteGrants([{ id: 'grant-1', grantedAt: new Date().toISOString(), days: 7 }]);

  await hydrateStores(storage);

  expect(getIsPro()).toBe(true);
});
