import { MS_PER_DAY } from '../dates';
import type { Entitlement, EntitlementCache, InviteGrant, PaidPeriod } from './entitlement';

/** A device that is offline on the renewal date cannot learn of the renewal, so Pro continues this long. */
const RENEWAL_GRACE_PERIOD_MS = 7 * MS_PER_DAY;

export interface ProStatus {
  isPro: boolean;
  /** The store entitlement, while it is active. */
  entitlement: Entitlement | null;
  /** Unused invite days, rounded up. */
  inviteDayCount: number;
  /** When the invite days end. Null if none remain. */
  inviteEndMs: number | null;
}

/** Returns the time at which `durationMs` has elapsed since `startMs`, not counting `sortedPeriods`. */
function addUnpaidTime(startMs: number, durationMs: number, sortedPeriods: PaidPeriod[]): number {
  let cursorMs = startMs;
  let remainingMs = durationMs;
  for (const period of sortedPeriods) {
    if (cursorMs + remainingMs <= period.startMs) break;
    remainingMs -= Math.max(0, period.startMs - cursorMs);
    cursorMs = Math.max(cursorMs, period.endMs);
  }
  return cursorMs + remainingMs;
}

function calculateInviteEndMs(grants: InviteGrant[], paidPeriods: PaidPeriod[], nowMs: number): number {
  const sortedPeriods = [...paidPeriods].sort((first, second) => first.startMs - second.startMs);
  const sortedGrants = grants
    // The server's clock can be ahead of the device's.
    .map(({ grantedAt, days }) => ({ grantedAtMs: Math.min(Date.parse(grantedAt), nowMs), days }))
    .sort((first, second) => first.grantedAtMs - second.grantedAtMs);
  let endMs = 0;
  for (const { grantedAtMs, days } of sortedGrants) {
    endMs = addUnpaidTime(Math.max(endMs, grantedAtMs), days * MS_PER_DAY, sortedPeriods);
  }
  return endMs;
}

/** Decides whether the user has Pro, from cached data only. */
export function calculateProStatus(cache: EntitlementCache, nowMs: number): ProStatus {
  const { entitlement, endedPeriods, inviteGrants } = cache;
  if (entitlement?.expiresAtMs === null)
    return { isPro: true, entitlement, inviteDayCount: 0, inviteEndMs: null };

  const paidEndMs = entitlement?.expiresAtMs ?? 0;
  const isPaid = nowMs < paidEndMs + (entitlement?.willRenew ? RENEWAL_GRACE_PERIOD_MS : 0);
  const paidPeriods = entitlement
    ? [...endedPeriods, { startMs: entitlement.startedAtMs, endMs: paidEndMs }]
    : endedPeriods;
  const inviteEndMs = calculateInviteEndMs(inviteGrants, paidPeriods, nowMs);
  const inviteDayCount = Math.max(0, Math.ceil((inviteEndMs - Math.max(nowMs, paidEndMs)) / MS_PER_DAY));
  return {
    isPro: isPaid || inviteDayCount > 0,
    entitlement: isPaid ? entitlement : null,
    inviteDayCount,
    inviteEndMs: inviteDayCount > 0 ? inviteEndMs : null,
  };
}
