import dayjs from 'dayjs';

/** In the order that the paywall lists them. */
export const PLAN_IDS = ['yearly', 'monthly', 'lifetime'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export const MONTHS_PER_PERIOD = { monthly: 1, yearly: 12 };

/** A plan at the price that the user's store account pays. */
export interface Plan {
  id: PlanId;
  formattedPrice: string;
  price: number;
  currencyCode: string;
}

/** Returns how much less the yearly plan costs than twelve months, rounded down, or 0 if it does not. */
export function calculateYearlySavingPercent(plans: readonly Plan[]): number {
  const monthlyPrice = plans.find((plan) => plan.id === 'monthly')?.price;
  const yearlyPrice = plans.find((plan) => plan.id === 'yearly')?.price;
  if (!monthlyPrice || !yearlyPrice) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearlyPrice) / (monthlyPrice * MONTHS_PER_PERIOD.yearly)));
}

/** Returns the first billing anniversary of `startedAtMs` that is after `nowMs`. */
export function calculatePeriodEndMs(
  planId: Exclude<PlanId, 'lifetime'>,
  startedAtMs: number,
  nowMs: number,
): number {
  const periodMonths = MONTHS_PER_PERIOD[planId];
  const elapsedMonths = Math.max(0, dayjs(nowMs).diff(startedAtMs, 'month'));
  const periodCount = Math.floor(elapsedMonths / periodMonths) + 1;
  return dayjs(startedAtMs)
    .add(periodCount * periodMonths, 'month')
    .valueOf();
}
