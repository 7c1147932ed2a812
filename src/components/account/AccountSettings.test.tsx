import { screen } from '@testing-library/react-native';

import {
  addSessions,
  createAccountFixture,
  getToastMessage,
  listSessionIds,
  setOnline,
  signInAs,
} from '../../../test/account/accountApp';
import { enterText, launchScreen, pressButton } from '../../../test/account/accountScreens';
import { createSession } from '../../../test/createSession';
import { AccountSettings } from './AccountSettings';

let services, sam, alex;

beforeEach(async () => {
  ({ services, sam, alex } = createAccountFixture());
  await launchScreen(services, AccountSettings);
  await addSessions([createSession({ id: 'local' })]);
});

describe('without an account', () => {
  beforeEach(() => pressButton('Erase all data'));

  test('keeps local data until the erase is confirmed', () => {
    expect(listSessionIds()).toEqual(['local']);
  });

  test('erases local data after confirmation', async () => {
    await pressButton('Erase everything');

    expect(listSessionIds()).toEqual([]);
  });

  test('deletes the cached copy of an export', async () => {
    await services.sharing.shareTextFile({ fileName: 'sets.csv', mimeType: 'text/csv', text: 'squat,10' });

    await pressButton('Erase everything');

    expect(services.sharing.sharedFiles).toEqual([]);
  });
});

describe('with an account', () => {
  beforeEach(() => signInAs(services, sam));

  test('changes the display name', async () => {
    await pressButton('Sam');
    await enterText('Display name', 'Samira');

    await pressButton('Save');

    expect(screen.getByText('Samira')).toBeOnTheScreen();
  });

  test('unblocks a listed person', async () => {
    sam.blockedIds.add(alex.profile.id);
    await pressButton('Blocked people');

    await pressButton('Unblock Alex');

    expect(sam.blockedIds.size).toBe(0);
  });

  test('reports a local erasure that fails after the account is deleted', async () => {
    jest.spyOn(services.storage, 'removeItem').mockRejectedValue(new Error('Storage is unavailable'));
    await pressButton('Delete account');

    await pressButton('Delete account and data');

    expect(getToastMessage()).toBe("That didn't work. Please try again.");
  });

  test('says that deleting the account needs a connection', async () => {
    await setOnline(services, false);
    await pressButton('Delete account');

    await pressButton('Delete account and data');

    expect(screen.getByText(/^You're offline\. Check your connection/)).toBeOnTheScreen();
  });
});
