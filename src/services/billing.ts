import type { Entitlement } from '../domain/pro/entitlement';
import type { Plan, PlanId } from '../domain/pro/plans';

export type BillingResult =
  | { status: 'granted'; entitlement: Entitlement }
  /** `pending` awaits a payment or a parent's approval. `notFound` is a restore without an active plan. */
  | { status: 'pending' | 'cancelled' | 'denied' | 'notFound' };

/** The app store's own billing. Each promise rejects when the store is unreachable. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<BillingResult>;
  /** Can ask for the store account's password, so call it only at the user's request. */
  restore(): Promise<BillingResult>;
  /** Resolves to null if no plan is active. */
  getEntitlement(): Promise<Entitlement | null>;
  /** Calls `listener` after a renewal, a refund or a completed pending purchase. Returns its remover. */
  addChangeListener(listener: () => void): () => void;
  openSubscriptionSettings(): Promise<void>;
}
