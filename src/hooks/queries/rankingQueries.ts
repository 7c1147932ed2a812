import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { readAllPages, readBody } from '../../api/client';
import type { Challenge, Leaderboard, LeaderboardEntry, Metric, Schemas } from '../../api/types';
import type { QueuedWrite } from '../../api/writes';
import { getLocalDate } from '../../domain/dates';
import { useAccountSession } from '../account/useAccountSession';
import { useBlockedIds } from './friendQueries';
import { usePendingWrites } from './queuedWrites';

export interface LeaderboardFilter {
  scope: Schemas['LeaderboardScope'];
  period: Schemas['Period'];
  metric: Metric;
}

export interface Ranking {
  entries: LeaderboardEntry[];
  /** The user's entry, if no loaded page contains it. */
  unlistedOwnEntry: LeaderboardEntry | null;
}

export type RankingQuery = UseInfiniteQueryResult<Ranking>;

function combinePages(pages: Leaderboard[], blockedIds: Set<string>): Ranking {
  // A person who moves down between two requests is on both pages.
  const entriesByUserId = new Map(pages.flatMap(({ items }) => items).map((entry) => [entry.user.id, entry]));
  const [{ me }] = pages;
  return {
    entries: [...entriesByUserId.values()].filter(({ user }) => !blockedIds.has(user.id)),
    unlistedOwnEntry: me && !entriesByUserId.has(me.user.id) ? me : null,
  };
}

function useRanking(
  key: unknown,
  requestPage: (offset: number) => Promise<{ data?: Leaderboard }>,
): RankingQuery {
  const blockedIds = useBlockedIds();
  return useInfiniteQuery({
    queryKey: ['rankings', key],
    queryFn: ({ pageParam }) => readBody(requestPage(pageParam)),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: ({ pages }) => combinePages(pages, blockedIds),
  });
}

export function useLeaderboard(filter: LeaderboardFilter): RankingQuery {
  const { api } = useAccountSession();
  return useRanking(filter, (offset) =>
    api.GET('/api/v1/leaderboard', {
      params: { query: { ...filter, offset, date: getLocalDate(Date.now()) } },
    }),
  );
}

export function useStandings(challengeId: string): RankingQuery {
  const { api } = useAccountSession();
  return useRanking(challengeId, (offset) =>
    api.GET('/api/v1/challenges/{challenge_id}/standings', {
      params: { path: { challenge_id: challengeId }, query: { offset } },
    }),
  );
}

function applyParticipationWrites(challenge: Challenge, writes: QueuedWrite[]): Challenge {
  const lastWrite = writes.findLast((write) => 'challengeId' in write && write.challengeId === challenge.id);
  return lastWrite ? { ...challenge, isJoined: lastWrite.type === 'joinChallenge' } : challenge;
}

export function useChallenges(): UseQueryResult<Challenge[]> {
  const { api } = useAccountSession();
  const pendingWrites = usePendingWrites();
  return useQuery({
    queryKey: ['challenges'],
    queryFn: () =>
      readAllPages<Challenge>((page) =>
        api.GET('/api/v1/challenges', { params: { query: { ...page, date: getLocalDate(Date.now()) } } }),
      ),
    select: (challenges) => challenges.map((challenge) => applyParticipationWrites(challenge, pendingWrites)),
  });
}
