import { useRef, useState } from 'react';

import type { PlanId } from '../../domain/pro/plans';
import type { BillingResult } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';
import { saveEntitlement } from '../../store/entitlementStore';

export interface CheckoutRequest {
  type: 'purchase' | 'restore';
  status: BillingResult['status'] | 'running' | 'unreachable';
}

interface Checkout {
  /** The latest request, or null before the first. */
  request: CheckoutRequest | null;
  purchasePlan(planId: PlanId): void;
  restorePurchases(): void;
}

export function useCheckout(): Checkout {
  const { billing } = useServices();
  const [request, setRequest] = useState<CheckoutRequest | null>(null);
  // A second tap can arrive before the render that disables the button.
  const isRunning = useRef(false);

  async function runRequest(
    type: CheckoutRequest['type'],
    callStore: () => Promise<BillingResult>,
  ): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setRequest({ type, status: 'running' });
    const result = await callStore().catch(() => ({ status: 'unreachable' as const }));
    isRunning.current = false;
    setRequest({ type, status: result.status });
    if (result.status === 'granted') await saveEntitlement(result.entitlement);
  }

  return {
    request,
    purchasePlan: (planId) => void runRequest('purchase', () => billing.purchase(planId)),
    restorePurchases: () => void runRequest('restore', () => billing.restore()),
  };
}
