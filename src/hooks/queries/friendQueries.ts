import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readAllPages, readBody } from '../../api/client';
import type { Cheer, Friend, Invite, Person } from '../../api/types';
import type { QueuedWrite } from '../../api/writes';
import { getLocalDate } from '../../domain/dates';
import { useAccountSession } from '../account/useAccountSession';
import { usePendingWrites } from './queuedWrites';

function applyBlockWrites(blockedPeople: Person[], writes: QueuedWrite[]): Person[] {
  const peopleById = new Map(blockedPeople.map((person) => [person.id, person]));
  for (const write of writes) {
    if (write.type === 'block') peopleById.set(write.person.id, write.person);
    if (write.type === 'unblock') peopleById.delete(write.person.id);
  }
  return [...peopleById.values()];
}

export function useBlockedPeople(): UseQueryResult<Person[]> {
  const { api } = useAccountSession();
  const pendingWrites = usePendingWrites();
  return useQuery({
    queryKey: ['blocks'],
    queryFn: () => readAllPages<Person>((query) => api.GET('/api/v1/blocks', { params: { query } })),
    select: (people) => applyBlockWrites(people, pendingWrites),
  });
}

/** A cached list can predate a block, so every list of people is filtered by these ids. */
export function useBlockedIds(): Set<string> {
  const pendingWrites = usePendingWrites();
  const people = useBlockedPeople().data ?? applyBlockWrites([], pendingWrites);
  return new Set(people.map(({ id }) => id));
}

/** Returns friends with the most reps this week first. */
export function useFriends(): UseQueryResult<Friend[]> {
  const { api } = useAccountSession();
  const blockedIds = useBlockedIds();
  const removedIds = usePendingWrites().flatMap((write) =>
    write.type === 'removeFriend' ? write.person.id : [],
  );
  return useQuery({
    queryKey: ['friends'],
    queryFn: () =>
      readAllPages<Friend>((page) =>
        api.GET('/api/v1/friends', { params: { query: { ...page, date: getLocalDate(Date.now()) } } }),
      ),
    select: (friends) =>
      friends
        .filter(({ id }) => !blockedIds.has(id) && !removedIds.includes(id))
        .sort((a, b) => (b.weekTotals?.reps ?? -1) - (a.weekTotals?.reps ?? -1)),
  });
}

/** Returns the latest cheer from each recent sender, newest first. */
export function useCheers(): UseQueryResult<Cheer[]> {
  const { api } = useAccountSession();
  const blockedIds = useBlockedIds();
  return useQuery({
    queryKey: ['cheers'],
    queryFn: () => readBody(api.GET('/api/v1/cheers')),
    select: ({ items }) =>
      items
        .filter((cheer) => cheer === items.find(({ sender }) => sender.id === cheer.sender.id))
        .filter(({ sender }) => !blockedIds.has(sender.id)),
  });
}

export function useSentInvites(): UseQueryResult<Invite[]> {
  const { api } = useAccountSession();
  const revokedIds = usePendingWrites().flatMap((write) =>
    write.type === 'revokeInvite' ? write.inviteId : [],
  );
  return useQuery({
    queryKey: ['invites'],
    queryFn: () => readAllPages<Invite>((query) => api.GET('/api/v1/invites', { params: { query } })),
    select: (invites) => invites.filter(({ id }) => !revokedIds.includes(id)),
  });
}
