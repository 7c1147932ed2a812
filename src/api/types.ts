/** Short names for the generated API types. */
import type { components } from './schema';

export type Schemas = components['schemas'];

export type AccountProfile = Schemas['ProfileRead'];
export type Backup = Schemas['BackupRead'];
export type Challenge = Schemas['ChallengeRead'];
export type Cheer = Schemas['CheerRead'];
export type ErrorCode = Schemas['ErrorCode'];
export type Friend = Schemas['FriendRead'];
export type Invite = Schemas['InviteRead'];
export type Leaderboard = Schemas['LeaderboardRead'];
export type LeaderboardEntry = Schemas['LeaderboardEntryRead'];
export type Metric = Schemas['Metric'];
export type Person = Schemas['UserRead'];
export type ServerEvent = Schemas['ServerEvent'];

export interface Page<Item> {
  items: Item[];
  nextOffset: number | null;
}
