import { applyEntitlement } from './entitlement';
import { calculateProStatus } from './proStatus';

const EMPTY_CACHE = { entitlement: null, endedPeriods: [], inviteGrants: [] };
const JANUARY_PLAN = {
  planId: 'monthly',
  startedAtMs: Date.parse('2027-01-01'),
  expiresAtMs: Date.parse('2027-02-01'),
  willRenew: false,
};

function createGrants(...dates) {
  return dates.map((date, index) => ({ id: `grant-${index}`, grantedAt: `${date}T00:00:00Z`, days: 7 }));
}

function getStatus(date, cache) {
  return calculateProStatus({ ...EMPTY_CACHE, ...cache }, Date.parse(date));
}

test('is free without a plan or invite days', () => {
  expect(getStatus('2027-01-10', {})).toEqual({
    isPro: false,
    entitlement: null,
    inviteDayCount: 0,
    inviteEndMs: null,
  });
});

describe('plans', () => {
  test('a cancelled plan stays active until its period ends', () => {
    expect(getStatus('2027-01-31T23:59:59Z', { entitlement: JANUARY_PLAN }).isPro).toBe(true);
    expect(getStatus('2027-02-01', { entitlement: JANUARY_PLAN }).isPro).toBe(false);
  });

  test('a renewing plan stays active for 7 days without a confirmed renewal', () => {
    const entitlement = { ...JANUARY_PLAN, willRenew: true };

    expect(getStatus('2027-02-07', { entitlement }).isPro).toBe(true);
    expect(getStatus('2027-02-08', { entitlement }).isPro).toBe(false);
  });

  test('the lifetime plan does not expire', () => {
    const entitlement = { ...JANUARY_PLAN, planId: 'lifetime', expiresAtMs: null };

    expect(getStatus('2099-01-01', { entitlement }).isPro).toBe(true);
  });

  test('a refund ends Pro at once', () => {
    const cache = applyEntitlement(
      { ...EMPTY_CACHE, entitlement: JANUARY_PLAN },
      null,
      Date.parse('2027-01-10'),
    );

    expect(getStatus('2027-01-10', cache).isPro).toBe(false);
  });
});

describe('invite days', () => {
  test('give Pro for 7 days', () => {
    const inviteGrants = createGrants('2027-01-10');

    expect(getStatus('2027-01-16T23:59:59Z', { inviteGrants }).isPro).toBe(true);
    expect(getStatus('2027-01-17', { inviteGrants }).isPro).toBe(false);
  });

  test('add up in any order', () => {
    const status = getStatus('2027-01-12', { inviteGrants: createGrants('2027-01-12', '2027-01-10') });

    expect(status.inviteEndMs).toBe(Date.parse('2027-01-24'));
  });

  test('start on the grant date when earlier days are used up', () => {
    const status = getStatus('2027-03-01', { inviteGrants: createGrants('2027-01-10', '2027-03-01') });

    expect(status.inviteDayCount).toBe(7);
  });

  test('start after a running paid period', () => {
    const status = getStatus('2027-01-25', {
      entitlement: JANUARY_PLAN,
      inviteGrants: createGrants('2027-01-10'),
    });

    expect(status).toMatchObject({ inviteDayCount: 7, inviteEndMs: Date.parse('2027-02-08') });
  });

  test('pause when a plan is bought before they end', () => {
    const status = getStatus('2027-01-25', {
      entitlement: JANUARY_PLAN,
      inviteGrants: createGrants('2026-12-30'),
    });

    expect(status.inviteDayCount).toBe(5);
  });

  test('do not return when a plan is bought after they ended', () => {
    const status = getStatus('2027-01-25', {
      entitlement: JANUARY_PLAN,
      inviteGrants: createGrants('2026-12-01'),
    });

    expect(status.inviteDayCount).toBe(0);
  });

  test('remain after the store stops reporting the expired plan', () => {
    const paidCache = { ...EMPTY_CACHE, entitlement: JANUARY_PLAN, inviteGrants: createGrants('2027-01-10') };

    const cache = applyEntitlement(paidCache, null, Date.parse('2027-02-03'));

    expect(getStatus('2027-02-03', cache)).toMatchObject({ isPro: true, inviteDayCount: 5 });
  });

  test('count as 7 when the device clock is behind the server', () => {
    const status = getStatus('2027-01-09T23:58:00Z', { inviteGrants: createGrants('2027-01-10') });

    expect(status.inviteDayCount).toBe(7);
  });
});
