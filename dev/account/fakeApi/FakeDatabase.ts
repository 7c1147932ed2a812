import type { AccountProfile, Backup, Person, Schemas, ServerEvent } from '../../../src/api/types';
import type { SocketListener } from '../../../src/services/accountServices';

export interface FakeUser {
  profile: AccountProfile;
  /** Orders users and invites by creation, which timestamps cannot do within a millisecond. */
  sequenceNumber: number;
  isSuspended: boolean;
  friendIds: Set<string>;
  blockedIds: Set<string>;
  challengeIds: Set<string>;
  totalsByKey: Map<string, Schemas['DailyTotalUpdate']>;
  /** Newest first. */
  backups: { metadata: Backup; text: string }[];
}

export interface FakeInvite {
  id: string;
  token: string;
  inviterId: string;
  sequenceNumber: number;
  createdAt: string;
  expiresAt: string;
  grantsByInviteeId: Map<string, Schemas['InviteGrantRead'] | null>;
}

export class FakeDatabase {
  readonly usersById = new Map<string, FakeUser>();
  readonly userIdsByToken = new Map<string, string>();
  readonly codesByEmail = new Map<string, { code: string; failedAttemptCount: number }>();
  readonly emailsBySignupToken = new Map<string, string>();
  readonly invites: FakeInvite[] = [];
  readonly rewardedEmails = new Set<string>();
  /** Newest first. */
  readonly cheers: { id: string; senderId: string; recipientId: string; createdAt: string }[] = [];
  readonly reportsById = new Map<string, Schemas['ReportCreate']>();
  readonly userIdsBySocket = new Map<SocketListener, string>();
  sequenceNumber = 0;

  createId(): string {
    this.sequenceNumber += 1;
    return `00000000-0000-4000-8000-${String(this.sequenceNumber).padStart(12, '0')}`;
  }

  createUser(email: string, displayName: string): FakeUser {
    const createdAt = new Date().toISOString();
    const user: FakeUser = {
      profile: { id: this.createId(), email, displayName, createdAt, isVisible: false, inviteGrants: [] },
      sequenceNumber: this.sequenceNumber,
      isSuspended: false,
      friendIds: new Set(),
      blockedIds: new Set(),
      challengeIds: new Set(),
      totalsByKey: new Map(),
      backups: [],
    };
    this.usersById.set(user.profile.id, user);
    return user;
  }

  createSession({ profile }: FakeUser): Schemas['SessionRead'] {
    const token = `token-${this.createId()}`;
    this.userIdsByToken.set(token, profile.id);
    return { token, profile: { ...profile, inviteGrants: [...profile.inviteGrants] } };
  }

  findUserByEmail(email: string): FakeUser | undefined {
    return [...this.usersById.values()].find(({ profile }) => profile.email === email);
  }

  findUserByToken(token: string): FakeUser | undefined {
    return this.usersById.get(this.userIdsByToken.get(token) ?? '');
  }

  /** Returns the users that `caller` can see, including `caller`. */
  listReachableUsers(caller: FakeUser): FakeUser[] {
    return [...this.usersById.values()].filter(
      (user) =>
        !user.isSuspended &&
        !user.blockedIds.has(caller.profile.id) &&
        !caller.blockedIds.has(user.profile.id),
    );
  }

  addFriendship(a: FakeUser, b: FakeUser): void {
    a.friendIds.add(b.profile.id);
    b.friendIds.add(a.profile.id);
    this.publishEvent([a.profile.id], { type: 'friend_added', friend: convertToPerson(b) });
    this.publishEvent([b.profile.id], { type: 'friend_added', friend: convertToPerson(a) });
  }

  removeFriendship(user: FakeUser, friendId: string): void {
    user.friendIds.delete(friendId);
    this.usersById.get(friendId)?.friendIds.delete(user.profile.id);
    this.publishEvent([user.profile.id, friendId], { type: 'friends_changed' });
  }

  publishEvent(recipientIds: string[], event: ServerEvent): void {
    for (const [listener, userId] of this.userIdsBySocket)
      if (recipientIds.includes(userId)) listener.onMessage(JSON.stringify(event));
  }
}

export function convertToPerson({ profile: { id, displayName } }: FakeUser): Person {
  return { id, displayName };
}
