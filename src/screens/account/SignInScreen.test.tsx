import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createInvite } from '../../../dev/account/fakeApi/inviteRoutes';
import {
  advanceTime,
  createAccountFixture,
  getAccountSession,
  listSessionIds,
  runAction,
  signInAs,
} from '../../../test/account/accountApp';
import { enterText, launchScreen, pressButton } from '../../../test/account/accountScreens';
import { FAULTS } from '../../../test/account/FaultyTransport';
import { storeBackup } from '../../../test/account/serverBackups';
import { createSession } from '../../../test/createSession';
import { signOut } from '../../api/authentication';
import { REQUEST_TIMEOUT_MS } from '../../api/client';
import { useBackupStatusStore } from '../../store/backupStatusStore';
import { SocialScreen } from '../social/SocialScreen';

let server, services, sam, alex;

beforeEach(async () => {
  ({ server, services, sam, alex } = createAccountFixture());
  await launchScreen(services, SocialScreen);
});

function readCode(email = 'sam@example.com') {
  return server.database.codesByEmail.get(email).code;
}

async function submitEmail(email = 'sam@example.com') {
  await enterText('Email address', email);
  await pressButton('Send code');
}

async function signInAsSam() {
  await submitEmail();
  await enterText('6-digit code', readCode());
}

async function createAccount(displayName = 'Kim') {
  await submitEmail('kim@example.com');
  await enterText('6-digit code', readCode('kim@example.com'));
  await enterText('Display name', displayName);
  await pressButton('Create account');
  await advanceTime();
}

describe('sign-in', () => {
  beforeEach(() => pressButton('Sign in'));

  test('" Sam@Example.COM " is the account of sam@example.com', async () => {
    await submitEmail(' Sam@Example.COM ');

    await enterText('6-digit code', readCode());

    expect(getAccountSession().userId).toBe(sam.profile.id);
  });

  test.each(['٠١٢٣٤٥٦٧٨٩', '०१२३४५६७८९', '０１２３４５６７８９'])(
    'accepts a code in the digits %s',
    async (digits) => {
      await submitEmail();

      await enterText(
        '6-digit code',
        readCode().replace(/\d/g, (digit) => digits[digit]),
      );

      expect(getAccountSession().userId).toBe(sam.profile.id);
    },
  );

  test('pastes the code out of a copied sentence', async () => {
    await submitEmail();
    services.clipboard.text = `Your code is ${readCode()}. It lasts 10 minutes.`;

    await pressButton('Paste code');

    expect(getAccountSession().userId).toBe(sam.profile.id);
  });

  test("restores the account's backup", async () => {
    storeBackup(sam, [createSession({ id: 'remote' })]);

    await signInAsSam();

    expect(listSessionIds()).toEqual(['remote']);
  });

  test('reports no backup failure for an account without a backup', async () => {
    await signInAsSam();

    expect(useBackupStatusStore.getState().error).toBeNull();
  });

  test('explains a malformed address without a request', async () => {
    await submitEmail('sam@example');

    expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
    expect(server.requestLog).toEqual([]);
  });

  test('explains a wrong code', async () => {
    await submitEmail();

    await enterText('6-digit code', readCode() === '000000' ? '111111' : '000000');

    expect(screen.getByText(/^That code isn't right/)).toBeOnTheScreen();
  });

  test('sends a new code after 30 s', async () => {
    await submitEmail();
    await advanceTime(30_000);

    await pressButton('Send a new code');

    expect(server.requestLog).toEqual(['POST /api/v1/auth/codes', 'POST /api/v1/auth/codes']);
  });

  test('keeps the address when the code request is dropped', async () => {
    services.apiTransport.injectFault(/codes$/, FAULTS['is dropped']);

    await submitEmail();

    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('sam@example.com')).toBeOnTheScreen();
  });

  test('submits the same code again after a dropped request', async () => {
    await submitEmail();
    services.apiTransport.injectFault(/sessions$/, FAULTS['is dropped']);
    await enterText('6-digit code', readCode());

    await pressButton('Continue');

    expect(getAccountSession().userId).toBe(sam.profile.id);
  });

  test('keeps a refused display name beside its reason', async () => {
    await createAccount('www.example.com');

    expect(screen.getByText(/^Choose another name/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('www.example.com')).toBeOnTheScreen();
  });

  test('signs in with a new code when the response to Create account is lost', async () => {
    services.apiTransport.injectFault(/accounts$/, FAULTS['loses its response']);
    await createAccount();
    await advanceTime(REQUEST_TIMEOUT_MS);
    await pressButton('Create account');

    await pressButton('Send code');
    await enterText('6-digit code', readCode('kim@example.com'));

    expect(getAccountSession().userId).toBe(server.database.findUserByEmail('kim@example.com').profile.id);
  });
});

describe("sign-in on a phone with another account's history", () => {
  beforeEach(async () => {
    storeBackup(sam, [createSession({ id: 'remote' })]);
    await signInAs(services, alex);
    await runAction(() => signOut(services));
    await pressButton('Sign in');
    await signInAsSam();
  });

  test('asks before adding that history to the account', () => {
    expect(screen.getByText('Add these workouts to this account?')).toBeOnTheScreen();
  });

  test('restores nothing while the histories are kept separate', async () => {
    await pressButton('Keep them separate');

    expect(listSessionIds()).toEqual([]);
  });

  test('restores the backup once the user agrees to merge', async () => {
    await pressButton('Add to this account');

    expect(listSessionIds()).toEqual(['remote']);
  });
});

describe('an invite', () => {
  let invite;

  beforeEach(() => {
    invite = createInvite(server.database, sam);
  });

  async function pasteInviteLink() {
    services.clipboard.text = `Train with me: https://formcue.example/invite/${invite.token}`;
    await pressButton('I have an invite link');
    await pressButton('Paste link');
    await advanceTime();
  }

  test('can be pasted, and is accepted after sign-up', async () => {
    await pasteInviteLink();
    await pressButton('Sign in to accept');

    await createAccount();

    expect(screen.getByText('You each got 7 extra Pro days.')).toBeOnTheScreen();
  });

  test('rewards once when its acceptance is repeated after a lost response', async () => {
    services.apiTransport.injectFault(/accept$/, FAULTS['loses its response']);
    await pasteInviteLink();
    await pressButton('Sign in to accept');
    await createAccount();
    await advanceTime(REQUEST_TIMEOUT_MS);

    await pressButton('Accept invite');

    expect(screen.getByText('You each got 7 extra Pro days.')).toBeOnTheScreen();
    expect(sam.profile.inviteGrants).toHaveLength(1);
  });

  test('that launched the app is still pending after a restart', async () => {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(`formcue://invite/${invite.token}`);
    await launchScreen(services, SocialScreen);

    await launchScreen(services, SocialScreen);
    await pressButton('Pending invite');

    expect(screen.getByText('Sam invited you to train together')).toBeOnTheScreen();
  });

  test("that is the user's own cannot be accepted again", async () => {
    await signInAs(services, sam);
    await pasteInviteLink();

    await pressButton('Accept invite');

    expect(screen.getByText(/^This is your own invite link/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Accept invite')).toBeNull();
  });

  test('that has expired says so', async () => {
    invite.expiresAt = new Date().toISOString();

    await pasteInviteLink();

    expect(screen.getByText(/^This invite has expired/)).toBeOnTheScreen();
  });
});
