import dayjs from 'dayjs';

import { getLocalDate } from '../../../src/domain/dates';
import { addDays } from '../../../src/domain/progress/calendar';
import type { FakeDatabase, FakeUser } from './FakeDatabase';
import { createInvite } from './inviteRoutes';
import { CHALLENGES } from './rankingRoutes';
import { saveTotals } from './totals';

export const SAMPLE_EMAIL = 'alex@example.com';

/** Display name, and this week's reps and minutes. */
type SampleUser = [string, number, number];

const FRIENDS: SampleUser[] = [
  ['Maya Chen', 684, 162],
  ['Diego Álvarez', 571, 118],
  ['Priya Nair', 493, 171],
  ['Jonas Weber', 326, 84],
  ['Amara Okafor', 248, 97],
  ['Yuki Tanaka', 135, 41],
];
const STRANGERS: SampleUser[] = [
  ['Noor Haddad', 1248, 265],
  ['Liam Murphy', 1032, 214],
  ['Sofia Rossi', 917, 238],
  ['Kofi Mensah', 602, 131],
  ['Elena Petrova', 379, 105],
  ['Tom Becker', 204, 58],
];
const CHEER_AGES_MINUTES = [12, 95, 1500, 3100];

function createSampleUser(database: FakeDatabase, [displayName, reps, minutes]: SampleUser): FakeUser {
  const user = database.createUser(`${displayName.split(' ')[0].toLowerCase()}@example.com`, displayName);
  const today = getLocalDate(Date.now());
  user.profile.isVisible = true;
  user.challengeIds = new Set(CHALLENGES.filter((_, index) => (reps + index) % 5 > 0).map(({ id }) => id));
  saveTotals(user, [
    { deviceId: 'sample', date: today, reps, minutes, calories: Math.round(minutes * 4.6 + reps / 5) },
    { deviceId: 'sample', date: addDays(today, -7), reps: minutes * 4, minutes: 120, calories: reps },
  ]);
  return user;
}

/** Adds the sample account with friends, cheers and challenges unless it exists, and returns it. */
export function seedSampleUsers(database: FakeDatabase): FakeUser {
  const existingUser = database.findUserByEmail(SAMPLE_EMAIL);
  if (existingUser) return existingUser;

  const user = createSampleUser(database, ['Alex Morgan', 412, 156]);
  user.challengeIds = new Set(['week-reps', 'week-minutes', 'month-calories']);
  createInvite(database, user);
  STRANGERS.forEach((stranger) => createSampleUser(database, stranger));
  const friends = FRIENDS.map((friend) => createSampleUser(database, friend));
  const hiddenFriend = database.createUser('ben@example.com', 'Ben Carter');
  for (const friend of [...friends, hiddenFriend]) database.addFriendship(user, friend);
  CHEER_AGES_MINUTES.forEach((ageMinutes, index) =>
    database.cheers.push({
      id: database.createId(),
      senderId: friends[index].profile.id,
      recipientId: user.profile.id,
      createdAt: dayjs().subtract(ageMinutes, 'minute').toISOString(),
    }),
  );
  return user;
}
