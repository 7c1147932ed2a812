import { fireEvent, screen } from '@testing-library/react-native';

import { saveTotals } from '../../../dev/account/fakeApi/totals';
import {
  advanceTime,
  createAccountFixture,
  runAction,
  setOnline,
  signInAs,
} from '../../../test/account/accountApp';
import { enterText, launchScreen, pressButton } from '../../../test/account/accountScreens';
import { FAULTS } from '../../../test/account/FaultyTransport';
import { REQUEST_TIMEOUT_MS } from '../../api/client';
import { SocialScreen } from './SocialScreen';

let server, services, sam, alex, kim;

beforeEach(async () => {
  ({ server, services, sam, alex } = createAccountFixture());
  kim = server.database.createUser('kim@example.com', 'Kim');
  kim.challengeIds.add('week-reps');
  for (const { profile } of [sam, kim]) profile.isVisible = true;
  await launchScreen(services, SocialScreen);
  await signInAs(services, sam);
});

test('shows cached friends after an offline restart', async () => {
  await setOnline(services, false);

  await launchScreen(services, SocialScreen);

  expect(screen.getByText('Alex')).toBeOnTheScreen();
  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
});

describe('a visibility change made offline', () => {
  beforeEach(async () => {
    await setOnline(services, false);
    await runAction(() => fireEvent(screen.getByLabelText('Visible to others'), 'valueChange', false));
    await advanceTime(1000);
  });

  test('is shown as pending', () => {
    expect(screen.getByText(/^Pending\. Others can see your totals/)).toBeOnTheScreen();
  });

  test('is no longer pending after reconnecting', async () => {
    await setOnline(services, true);

    expect(screen.queryByText(/^Pending/)).toBeNull();
  });
});

test('hides a friend who is blocked while offline', async () => {
  await setOnline(services, false);
  await pressButton(/^Alex,/);

  await pressButton('Block');
  await pressButton('Block');

  expect(screen.queryByText('Alex')).toBeNull();
});

test('shows a new friend without a refresh', async () => {
  await runAction(() => server.database.addFriendship(sam, kim));

  expect(screen.getByText('Kim')).toBeOnTheScreen();
});

test('refetches missed changes when the socket reconnects', async () => {
  await runAction(() => server.setReachable(false));
  server.database.addFriendship(sam, kim);
  server.setReachable(true);

  await advanceTime(2000);

  expect(screen.getByText('Kim')).toBeOnTheScreen();
});

test.each(['is dropped', 'times out', 'gets status 500'])(
  'offers a retry when a read %s',
  async (faultName) => {
    services.apiTransport.injectFault(/challenges$/, FAULTS[faultName]);
    await pressButton('Challenges');
    await advanceTime(REQUEST_TIMEOUT_MS);

    await pressButton('Retry');

    expect(screen.getByText('Weekly Rep Race')).toBeOnTheScreen();
  },
);

describe('the leaderboard', () => {
  beforeEach(() => {
    saveTotals(kim, [{ deviceId: 'phone', date: '2027-01-08', reps: 30, minutes: 5, calories: 20 }]);
    return pressButton('Leaderboard');
  });

  test('omits non-friends by default', () => {
    expect(screen.queryByText('Kim')).toBeNull();
  });

  test('ranks non-friends when comparing with everyone', async () => {
    await pressButton('Compare with');

    await pressButton('Everyone');

    expect(screen.getByLabelText('Rank 1, Kim, 30 reps')).toBeOnTheScreen();
  });
});

test('shares an invite link', async () => {
  await pressButton('Share invite link');

  expect(services.messageSharing.sharedMessages).toEqual([
    expect.stringContaining(`/invite/${server.database.invites[0].token}`),
  ]);
});

test('explains a suspension', async () => {
  sam.isSuspended = true;

  await pressButton('Cheer Alex');

  expect(screen.getByText('Account suspended')).toBeOnTheScreen();
});

describe('a report', () => {
  beforeEach(async () => {
    await pressButton(/^Alex,/);
    await pressButton('Report');
    await pressButton('Spam');
  });

  test('is sent with its reason and details', async () => {
    await enterText('Details (optional)', ' Sends links all day ');

    await pressButton('Send report');

    expect([...server.database.reportsById.values()]).toEqual([
      { id: expect.any(String), targetUserId: alex.profile.id, reason: 'spam', text: 'Sends links all day' },
    ]);
  });

  test('over 300 characters is refused at the field', async () => {
    await enterText('Details (optional)', '💪'.repeat(301));

    expect(screen.getByText('Use at most 300 characters. This has 301.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send report')).toBeDisabled();
  });
});

describe('a challenge', () => {
  beforeEach(async () => {
    await pressButton('Challenges');
    await pressButton(/^Weekly Rep Race/);
  });

  test('lists the user in its standings after joining', async () => {
    await pressButton('Join challenge');

    expect(screen.getByLabelText('Rank 1, You, 0 reps')).toBeOnTheScreen();
  });

  test('offers Report and Block for a stranger, but not Cheer', async () => {
    await pressButton('Rank 1, Kim, 0 reps');

    expect(['Report', 'Block', 'Cheer'].filter((label) => screen.queryByLabelText(label))).toEqual([
      'Report',
      'Block',
    ]);
  });
});
