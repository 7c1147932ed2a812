import { Linking, Platform } from 'react-native';

import type { StoreBillingModule, StorePurchase } from '../../../modules/store-billing/types';
import type { Entitlement } from '../../domain/pro/entitlement';
import { calculatePeriodEndMs, PLAN_IDS, type Plan, type PlanId } from '../../domain/pro/plans';
import type { Billing } from '../../services/billing';

/** The same ids in App Store Connect and the Play Console. */
const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'app.formcue.pro.monthly',
  yearly: 'app.formcue.pro.yearly',
  lifetime: 'app.formcue.pro.lifetime',
};

const PLAN_IDS_LONGEST_FIRST: PlanId[] = ['lifetime', 'yearly', 'monthly'];

const SUBSCRIPTION_SETTINGS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

function convertToEntitlement(planId: PlanId, purchase: StorePurchase): Entitlement {
  const { startedAtMs, willRenew } = purchase;
  const expiresAtMs =
    planId === 'lifetime'
      ? null
      : (purchase.expiresAtMs ?? calculatePeriodEndMs(planId, startedAtMs, Date.now()));
  return { planId, startedAtMs, expiresAtMs, willRenew };
}

export function createStoreBilling(nativeModule: StoreBillingModule): Billing {
  async function getPlan(id: PlanId): Promise<Plan | null> {
    const product = await nativeModule.getProduct(PRODUCT_IDS[id], id !== 'lifetime');
    return product ? { id, ...product } : null;
  }

  async function getEntitlement(): Promise<Entitlement | null> {
    const purchases = await nativeModule.getPurchases();
    for (const planId of PLAN_IDS_LONGEST_FIRST) {
      const purchase = purchases.find(({ productId }) => productId === PRODUCT_IDS[planId]);
      if (purchase) return convertToEntitlement(planId, purchase);
    }
    return null;
  }

  return {
    getEntitlement,
    getPlans: async () => (await Promise.all(PLAN_IDS.map(getPlan))).filter((plan) => plan !== null),
    async purchase(planId) {
      const status = await nativeModule.purchaseProduct(PRODUCT_IDS[planId], planId !== 'lifetime');
      if (status !== 'purchased') return { status };
      const entitlement = await getEntitlement();
      // Play reports a product as already owned while its payment is still pending.
      return entitlement ? { status: 'granted', entitlement } : { status: 'pending' };
    },
    async restore() {
      if (!(await nativeModule.syncPurchases())) return { status: 'cancelled' };
      const entitlement = await getEntitlement();
      return entitlement ? { status: 'granted', entitlement } : { status: 'notFound' };
    },
    addChangeListener(listener) {
      const subscription = nativeModule.addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
    openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTION_SETTINGS_URL),
  };
}
