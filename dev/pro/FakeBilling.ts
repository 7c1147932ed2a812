import { createStore } from 'zustand';

import type { Entitlement } from '../../src/domain/pro/entitlement';
import { calculatePeriodEndMs, PLAN_IDS, type Plan, type PlanId } from '../../src/domain/pro/plans';
import { formatNumber } from '../../src/i18n/format';
import type { Billing, BillingResult } from '../../src/services/billing';
import { ListenerSet } from '../fakes/ListenerSet';

export const FAKE_OUTCOMES = ['granted', 'denied', 'cancelled', 'pending', 'unreachable'] as const;
type FakeOutcome = (typeof FAKE_OUTCOMES)[number];

const PRICES_USD = { monthly: 7.99, yearly: 39.99, lifetime: 99.99 };
const STORAGE_KEY = 'fake-billing-account';

interface FakeAccount {
  /** The result of each purchase. `unreachable` also rejects every other call. */
  outcome: FakeOutcome;
  entitlement: Entitlement | null;
  pendingPlanId: PlanId | null;
}

/** Separate from the app's storage, so that purchases outlive a reinstall. */
interface AccountStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

export class FakeBilling implements Billing {
  readonly accountStore = createStore<FakeAccount>(() => ({
    outcome: 'granted',
    entitlement: null,
    pendingPlanId: null,
  }));
  purchaseCallCount = 0;
  private readonly listeners = new ListenerSet();

  constructor(storage?: AccountStorage) {
    this.accountStore.setState(JSON.parse(storage?.getItem(STORAGE_KEY) ?? '{}'));
    this.accountStore.subscribe((account) => storage?.setItem(STORAGE_KEY, JSON.stringify(account)));
  }

  async getPlans(): Promise<Plan[]> {
    this.assertReachable();
    return PLAN_IDS.map((id) => ({
      id,
      price: PRICES_USD[id],
      formattedPrice: formatNumber(PRICES_USD[id], { style: 'currency', currency: 'USD' }),
      currencyCode: 'USD',
    }));
  }

  async purchase(planId: PlanId): Promise<BillingResult> {
    this.purchaseCallCount += 1;
    const status = this.assertReachable();
    if (status === 'granted') return { status, entitlement: this.startPlan(planId) };
    if (status === 'pending') this.accountStore.setState({ pendingPlanId: planId });
    return { status };
  }

  async restore(): Promise<BillingResult> {
    const entitlement = await this.getEntitlement();
    return entitlement ? { status: 'granted', entitlement } : { status: 'notFound' };
  }

  async getEntitlement(): Promise<Entitlement | null> {
    this.assertReachable();
    const { entitlement } = this.accountStore.getState();
    if (entitlement?.willRenew) return createEntitlement(entitlement.planId, entitlement.startedAtMs);
    return Date.now() < (entitlement?.expiresAtMs ?? Infinity) ? entitlement : null;
  }

  addChangeListener(listener: () => void): () => void {
    return this.listeners.addListener(listener);
  }

  async openSubscriptionSettings(): Promise<void> {}

  setOutcome(outcome: FakeOutcome): void {
    this.accountStore.setState({ outcome });
  }

  /** Simulates a purchase that completes outside the app, such as an approved pending one. */
  grantPlan(planId: PlanId): void {
    this.startPlan(planId);
    this.listeners.emitEvent();
  }

  cancelRenewal(): void {
    this.accountStore.setState(({ entitlement }) => ({
      entitlement: entitlement && { ...entitlement, willRenew: false },
    }));
    this.listeners.emitEvent();
  }

  /** Simulates a refund or an expiry. */
  revokePlan(): void {
    this.accountStore.setState({ entitlement: null });
    this.listeners.emitEvent();
  }

  private startPlan(planId: PlanId): Entitlement {
    const entitlement = createEntitlement(planId, Date.now());
    this.accountStore.setState({ entitlement, pendingPlanId: null });
    return entitlement;
  }

  /** Returns the configured outcome, or throws if it is `unreachable`. */
  private assertReachable(): Exclude<FakeOutcome, 'unreachable'> {
    const { outcome } = this.accountStore.getState();
    if (outcome === 'unreachable')
      throw new Error('FakeBilling rejects every call while outcome=unreachable');
    return outcome;
  }
}

function createEntitlement(planId: PlanId, startedAtMs: number): Entitlement {
  if (planId === 'lifetime') return { planId, startedAtMs, expiresAtMs: null, willRenew: false };
  return {
    planId,
    startedAtMs,
    expiresAtMs: calculatePeriodEndMs(planId, startedAtMs, Date.now()),
    willRenew: true,
  };
}
