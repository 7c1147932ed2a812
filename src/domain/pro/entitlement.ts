import { z } from 'zod';

import { PLAN_IDS } from './plans';

const entitlementSchema = z.object({
  planId: z.enum(PLAN_IDS),
  /** The first purchase. A renewal does not change it. */
  startedAtMs: z.number(),
  /** The end of the period that is paid for. Null for the lifetime plan. */
  expiresAtMs: z.number().nullable(),
  willRenew: z.boolean(),
});

const paidPeriodSchema = z.object({ startMs: z.number(), endMs: z.number() });

const inviteGrantSchema = z.object({
  id: z.string(),
  grantedAt: z.iso.datetime({ offset: true }),
  days: z.number().positive(),
});

export const entitlementCacheSchema = z.object({
  /** What the store reported last. */
  entitlement: entitlementSchema.nullable(),
  /** Plans that the store no longer reports. Invite days did not elapse during them. */
  endedPeriods: z.array(paidPeriodSchema),
  inviteGrants: z.array(inviteGrantSchema),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type PaidPeriod = z.infer<typeof paidPeriodSchema>;
export type InviteGrant = z.infer<typeof inviteGrantSchema>;
export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;

/** Returns `cache` after the store has reported `entitlement`, which is null if no plan is active. */
export function applyEntitlement(
  cache: EntitlementCache,
  entitlement: Entitlement | null,
  nowMs: number,
): EntitlementCache {
  const previous = cache.entitlement;
  if (!previous || previous.startedAtMs === entitlement?.startedAtMs) return { ...cache, entitlement };
  const endedPeriod = {
    startMs: previous.startedAtMs,
    endMs: Math.min(previous.expiresAtMs ?? nowMs, nowMs),
  };
  return { ...cache, entitlement, endedPeriods: [...cache.endedPeriods, endedPeriod] };
}
