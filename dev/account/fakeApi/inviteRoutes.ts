import dayjs from 'dayjs';

import { ApiError } from '../../../src/api/errors';
import type { Invite, Schemas } from '../../../src/api/types';
import { convertToPerson, type FakeDatabase, type FakeInvite, type FakeUser } from './FakeDatabase';
import { createPage, defineRoute, getCaller, type FakeRequest } from './routing';

const LIFETIME_DAY_COUNT = 14;
const MAX_ACCEPTED_COUNT = 20;
const REWARD_DAY_COUNT = 7;

export function createInvite(database: FakeDatabase, inviter: FakeUser): FakeInvite {
  const id = database.createId();
  const invite = {
    id,
    token: id.replaceAll('-', ''),
    inviterId: inviter.profile.id,
    sequenceNumber: database.sequenceNumber,
    createdAt: dayjs().toISOString(),
    expiresAt: dayjs().add(LIFETIME_DAY_COUNT, 'day').toISOString(),
    grantsByInviteeId: new Map(),
  };
  database.invites.unshift(invite);
  return invite;
}

function serializeInvite({ id, token, createdAt, expiresAt, grantsByInviteeId }: FakeInvite): Invite {
  const counts = { acceptedCount: grantsByInviteeId.size, maxAcceptedCount: MAX_ACCEPTED_COUNT };
  return { id, token, url: `formcue://invite/${token}`, createdAt, expiresAt, ...counts };
}

function findInviteError(invite: FakeInvite): ApiError | null {
  if (Date.parse(invite.expiresAt) <= Date.now()) return new ApiError(410, 'invite_expired');
  return invite.grantsByInviteeId.size >= MAX_ACCEPTED_COUNT ? new ApiError(410, 'invite_full') : null;
}

function listUsableInvites(request: FakeRequest): FakeInvite[] {
  const { id } = getCaller(request).profile;
  return request.database.invites.filter((invite) => invite.inviterId === id && !findInviteError(invite));
}

function getUsableInvite({ database, pathParameter }: FakeRequest): {
  invite: FakeInvite;
  inviter: FakeUser;
} {
  const invite = database.invites.find(({ token }) => token === pathParameter);
  const inviter = invite && database.usersById.get(invite.inviterId);
  if (!invite || !inviter) throw new ApiError(404, 'invite_not_found');
  const error = findInviteError(invite);
  if (error) throw error;
  return { invite, inviter };
}

function grantReward(database: FakeDatabase, { profile }: FakeUser): Schemas['InviteGrantRead'] {
  const grant = { id: database.createId(), grantedAt: dayjs().toISOString(), days: REWARD_DAY_COUNT };
  profile.inviteGrants.push(grant);
  database.publishEvent([profile.id], { type: 'reward_granted', grant });
  return grant;
}

export const INVITE_ROUTES = [
  defineRoute<'list_invites'>('GET /invites', (request) =>
    createPage(listUsableInvites(request).map(serializeInvite), request.query),
  ),

  defineRoute<'create_invite'>('POST /invites', (request) => {
    const unusedInvite = listUsableInvites(request).find((invite) => invite.grantsByInviteeId.size === 0);
    return serializeInvite(unusedInvite ?? createInvite(request.database, getCaller(request)));
  }),

  defineRoute<'revoke_invite'>('DELETE /invites/{id}', (request) => {
    const invite = listUsableInvites(request).find(({ id }) => id === request.pathParameter);
    if (invite) invite.expiresAt = dayjs().toISOString();
  }),

  defineRoute<'preview_invite'>('GET /invite-links/{token}', (request) => {
    const { invite, inviter } = getUsableInvite(request);
    return {
      inviterName: inviter.profile.displayName,
      rewardDays: REWARD_DAY_COUNT,
      expiresAt: invite.expiresAt,
    };
  }),

  defineRoute<'accept_invite'>('POST /invite-links/{token}/accept', (request) => {
    const { database } = request;
    const caller = getCaller(request);
    const { invite, inviter } = getUsableInvite(request);
    if (inviter === caller) throw new ApiError(409, 'own_invite');
    if (!database.listReachableUsers(caller).includes(inviter)) throw new ApiError(404, 'invite_not_found');
    if (!invite.grantsByInviteeId.has(caller.profile.id)) {
      const { email } = caller.profile;
      const isRewarded = !database.rewardedEmails.has(email) && caller.sequenceNumber > invite.sequenceNumber;
      if (isRewarded) {
        database.rewardedEmails.add(email);
        grantReward(database, inviter);
      }
      invite.grantsByInviteeId.set(caller.profile.id, isRewarded ? grantReward(database, caller) : null);
      database.addFriendship(caller, inviter);
    }
    if (!caller.friendIds.has(inviter.profile.id)) throw new ApiError(410, 'invite_expired');
    return {
      friend: convertToPerson(inviter),
      grant: invite.grantsByInviteeId.get(caller.profile.id) ?? null,
    };
  }),
];
