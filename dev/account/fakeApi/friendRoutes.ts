import dayjs from 'dayjs';

import { ApiError } from '../../../src/api/errors';
import { convertToPerson } from './FakeDatabase';
import { createPage, defineRoute, getCaller } from './routing';
import { getCurrentRange, sumTotals } from './totals';

const MAX_DAILY_CHEER_COUNT = 3;
const SECONDS_PER_DAY = 86_400;

export const FRIEND_ROUTES = [
  defineRoute<'list_friends'>('GET /friends', (request) => {
    const caller = getCaller(request);
    const friends = request.database
      .listReachableUsers(caller)
      .filter(({ profile }) => caller.friendIds.has(profile.id))
      .map((user) => ({
        ...convertToPerson(user),
        friendsSince: user.profile.createdAt,
        weekTotals: user.profile.isVisible ? sumTotals(user, getCurrentRange('week')) : null,
      }));
    return createPage(friends, request.query);
  }),

  defineRoute<'remove_friend'>('DELETE /friends/{id}', (request) =>
    request.database.removeFriendship(getCaller(request), request.pathParameter),
  ),

  defineRoute<'list_cheers'>('GET /cheers', (request) => {
    const caller = getCaller(request);
    const users = request.database.listReachableUsers(caller);
    const cheers = request.database.cheers.flatMap(({ id, senderId, recipientId, createdAt }) => {
      const sender = users.find(({ profile }) => profile.id === senderId);
      return sender && recipientId === caller.profile.id
        ? { id, createdAt, sender: convertToPerson(sender) }
        : [];
    });
    return createPage(cheers, request.query);
  }),

  defineRoute<'create_cheer'>('POST /cheers', (request) => {
    const { database } = request;
    const { id, recipientId } = request.body;
    const caller = getCaller(request);
    const senderId = caller.profile.id;
    if (database.cheers.some((cheer) => cheer.id === id)) return;
    if (!caller.friendIds.has(recipientId)) throw new ApiError(404, 'friend_not_found');
    const recentCheers = database.cheers
      .filter((cheer) => cheer.senderId === senderId && cheer.recipientId === recipientId)
      .filter((cheer) => dayjs().diff(cheer.createdAt, 'second') < SECONDS_PER_DAY);
    if (recentCheers.length >= MAX_DAILY_CHEER_COUNT)
      throw new ApiError(429, 'rate_limited', { retryAfterSeconds: SECONDS_PER_DAY });
    const createdAt = dayjs().toISOString();
    database.cheers.unshift({ id, senderId, recipientId, createdAt });
    database.publishEvent([recipientId], {
      type: 'cheer_received',
      cheer: { id, createdAt, sender: convertToPerson(caller) },
    });
  }),

  defineRoute<'list_blocked_users'>('GET /blocks', (request) => {
    const users = [...getCaller(request).blockedIds].flatMap(
      (id) => request.database.usersById.get(id) ?? [],
    );
    return createPage(users.map(convertToPerson), request.query);
  }),

  defineRoute<'block_user'>('PUT /blocks/{id}', (request) => {
    const caller = getCaller(request);
    caller.blockedIds.add(request.pathParameter);
    request.database.removeFriendship(caller, request.pathParameter);
  }),

  defineRoute<'unblock_user'>('DELETE /blocks/{id}', (request) => {
    getCaller(request).blockedIds.delete(request.pathParameter);
  }),

  defineRoute<'create_report'>('POST /reports', (request) => {
    const { database, body } = request;
    getCaller(request);
    if (!database.usersById.has(body.targetUserId)) throw new ApiError(404, 'user_not_found');
    database.reportsById.set(body.id, body);
  }),
];
