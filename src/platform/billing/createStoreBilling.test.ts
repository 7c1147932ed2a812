import { createStoreBilling } from './createStoreBilling';

const PRODUCT = { formattedPrice: '39,99 €', price: 39.99, currencyCode: 'EUR' };
const YEARLY_PURCHASE = {
  productId: 'app.formcue.pro.yearly',
  startedAtMs: 1000,
  expiresAtMs: 2000,
  willRenew: true,
};
const LIFETIME_PURCHASE = { productId: 'app.formcue.pro.lifetime', startedAtMs: 1500, willRenew: false };

function createBilling(overrides) {
  return createStoreBilling({
    getProduct: async () => PRODUCT,
    purchaseProduct: async () => 'purchased',
    getPurchases: async () => [],
    syncPurchases: async () => true,
    ...overrides,
  });
}

afterEach(() => jest.restoreAllMocks());

test('lists only the plans that the store offers, at its prices', async () => {
  const billing = createBilling({
    getProduct: async (_, isSubscription) => (isSubscription ? PRODUCT : null),
  });

  expect(await billing.getPlans()).toEqual([
    { id: 'yearly', ...PRODUCT },
    { id: 'monthly', ...PRODUCT },
  ]);
});

test('returns the entitlement of a completed purchase', async () => {
  const billing = createBilling({ getPurchases: async () => [YEARLY_PURCHASE] });

  expect(await billing.purchase('yearly')).toEqual({
    status: 'granted',
    entitlement: { planId: 'yearly', startedAtMs: 1000, expiresAtMs: 2000, willRenew: true },
  });
});

test.each(['pending', 'cancelled', 'denied'])('reports a %s purchase', async (status) => {
  const billing = createBilling({ purchaseProduct: async () => status });

  expect(await billing.purchase('monthly')).toEqual({ status });
});

test('reports a purchase that the store does not list as paid as pending', async () => {
  expect(await createBilling().purchase('monthly')).toEqual({ status: 'pending' });
});

test('prefers the lifetime plan to a subscription', async () => {
  const billing = createBilling({ getPurchases: async () => [YEARLY_PURCHASE, LIFETIME_PURCHASE] });

  expect(await billing.getEntitlement()).toMatchObject({ planId: 'lifetime', expiresAtMs: null });
});

test('uses the next billing anniversary when the store reports no expiry', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-08'));
  const purchase = { ...YEARLY_PURCHASE, startedAtMs: Date.parse('2025-06-15'), expiresAtMs: undefined };
  const billing = createBilling({ getPurchases: async () => [purchase] });

  expect(await billing.getEntitlement()).toMatchObject({ expiresAtMs: Date.parse('2027-06-15') });
});

test('reports a restore as cancelled when the user dismisses the sign-in prompt', async () => {
  const billing = createBilling({ syncPurchases: async () => false });

  expect(await billing.restore()).toEqual({ status: 'cancelled' });
});

test('rejects instead of reporting no plan when the store is unreachable', async () => {
  const billing = createBilling({ getPurchases: () => Promise.reject(new Error('responseCode=2')) });

  await expect(billing.getEntitlement()).rejects.toThrow('responseCode=2');
});
