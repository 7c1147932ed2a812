import { ApiError } from '../../../src/api/errors';
import type { Challenge, Leaderboard, Metric } from '../../../src/api/types';
import { convertToPerson, type FakeUser } from './FakeDatabase';
import { createPage, defineRoute, getCaller, type FakeRequest } from './routing';
import { getCurrentRange, saveTotals, sumTotals } from './totals';

type ChallengeDefinition = Pick<Challenge, 'id' | 'period' | 'metric' | 'target'>;

export const CHALLENGES: ChallengeDefinition[] = [
  { id: 'week-reps', period: 'week', metric: 'reps', target: 500 },
  { id: 'week-minutes', period: 'week', metric: 'minutes', target: 150 },
  { id: 'month-reps', period: 'month', metric: 'reps', target: 2500 },
  { id: 'month-calories', period: 'month', metric: 'calories', target: 3000 },
];

interface RankingOptions {
  period: string | null;
  metric: Metric;
  isIncluded(user: FakeUser, value: number): boolean;
}

function rankUsers(request: FakeRequest, { period, metric, isIncluded }: RankingOptions): Leaderboard {
  const caller = getCaller(request);
  const range = getCurrentRange(period);
  const scores = request.database
    .listReachableUsers(caller)
    .map((user) => ({ user, value: sumTotals(user, range)[metric] }))
    .filter(({ user, value }) => user.profile.isVisible && isIncluded(user, value))
    .sort((a, b) => b.value - a.value);
  const entries = scores.map(({ user, value }) => ({
    rank: scores.findIndex((score) => score.value === value) + 1,
    user: convertToPerson(user),
    value,
  }));
  const me = entries.find(({ user }) => user.id === caller.profile.id) ?? null;
  return { ...createPage(entries, request.query), ...range, me, participantCount: entries.length };
}

function rankParticipants(request: FakeRequest, challenge: ChallengeDefinition): Leaderboard {
  return rankUsers(request, { ...challenge, isIncluded: (user) => user.challengeIds.has(challenge.id) });
}

function getChallenge({ pathParameter }: FakeRequest): ChallengeDefinition {
  const challenge = CHALLENGES.find(({ id }) => id === pathParameter);
  if (!challenge) throw new ApiError(404, 'challenge_not_found');
  return challenge;
}

export const RANKING_ROUTES = [
  defineRoute<'upsert_totals'>('PUT /totals', (request) => {
    const caller = getCaller(request);
    if (!caller.profile.isVisible) throw new ApiError(409, 'not_visible');
    saveTotals(caller, request.body.items);
    request.database.publishEvent([...caller.friendIds], { type: 'leaderboard_changed' });
  }),

  defineRoute<'get_leaderboard'>('GET /leaderboard', (request) => {
    const { query } = request;
    const caller = getCaller(request);
    return rankUsers(request, {
      period: query.get('period'),
      metric: query.get('metric') as Metric,
      isIncluded: (user, value) =>
        query.get('scope') === 'friends'
          ? user === caller || caller.friendIds.has(user.profile.id)
          : value > 0,
    });
  }),

  defineRoute<'list_challenges'>('GET /challenges', (request) => {
    const challenges = CHALLENGES.map((challenge) => {
      const { me, participantCount, startDate, endDate } = rankParticipants(request, challenge);
      const isJoined = getCaller(request).challengeIds.has(challenge.id);
      return { ...challenge, startDate, endDate, participantCount, isJoined, progress: me?.value ?? null };
    });
    return createPage(challenges, request.query);
  }),

  defineRoute<'get_standings'>('GET /challenges/{id}/standings', (request) =>
    rankParticipants(request, getChallenge(request)),
  ),

  defineRoute<'join_challenge'>('PUT /challenges/{id}/participation', (request) => {
    getCaller(request).challengeIds.add(getChallenge(request).id);
  }),

  defineRoute<'leave_challenge'>('DELETE /challenges/{id}/participation', (request) => {
    getCaller(request).challengeIds.delete(request.pathParameter);
  }),
];
