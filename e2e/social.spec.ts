import { getLocalDate } from '../src/domain/dates';
import { createSession } from '../test/createSession';
import { openSocial } from './support/account';
import { createEmail, createFriends, createUser } from './support/apiRequests';
import { addSessions } from './support/history';
import { grantPro } from './support/pro';
import { createServerBackend, expect, test } from './support/serverFixtures';

let backend;

test.beforeEach(async ({ stack, app, friendApp }) => {
  backend = createServerBackend(stack);
  for (const { page } of [app, friendApp])
    await page.addInitScript((apiUrl) => localStorage.setItem('formcue.apiUrl', apiUrl), stack.apiUrl);
});

async function openAppAs(app, { credentials }) {
  await app.openApp('/social');
  await app.page.evaluate((values) => formcue.account.signIn(formcue.services, values), credentials);
}

async function enterEmailAndCode(app, email) {
  await app.page.getByLabel('Email address').fill(email);
  await app.getButton('Send code').click();
  await app.page.getByLabel('6-digit code').fill(await backend.readCode(email));
}

test("acceptance: a hidden user disappears from a friend's leaderboard", async ({ app, friendApp }) => {
  const [sam, alex] = await createFriends(backend);
  await Promise.all([openAppAs(app, sam), openAppAs(friendApp, alex)]);
  await addSessions(app, [createSession({ localDate: getLocalDate(Date.now()) })]);
  await openSocial(friendApp, 'leaderboard');
  const visibilitySwitch = app.page.getByRole('switch', { name: 'Visible to others' });
  await visibilitySwitch.click();
  await expect(friendApp.getButton('Rank 1, Sam, 10 reps')).toBeVisible();

  await visibilitySwitch.click();

  await expect(friendApp.page.getByText('No one here yet')).toBeVisible();
});

test('acceptance: a blocked friend and their cheers are no longer shown', async ({ app, friendApp }) => {
  const [sam, alex] = await createFriends(backend);
  await Promise.all([openAppAs(app, sam), openAppAs(friendApp, alex)]);
  await friendApp.getButton('Cheer Sam').click();
  await app.getButton('Alex cheered you on!').click();

  await app.getButton('Block').click();
  await app.page.getByRole('heading', { name: 'Block Alex?' }).waitFor();
  await app.getButton('Block').click();

  await expect(friendApp.page.getByText('No friends yet')).toBeVisible();
  await expect(app.page.getByText('No friends yet')).toBeVisible();
  await expect(app.page.getByTestId('cheer')).toHaveCount(0);
});

test('acceptance: joining through an invite link gives both people 7 Pro days', async ({
  app,
  friendApp,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAppAs(app, await createUser(backend, 'Sam'));
  await app.getButton('Copy link').click();
  await app.page.getByText('Invite link copied.').waitFor();
  const inviteUrl = new URL(await app.page.evaluate(() => navigator.clipboard.readText()));

  await friendApp.launchApp(inviteUrl.pathname);
  for (const label of ['Get started', 'I understand and agree', 'Skip quiz'])
    await friendApp.getButton(label).click();
  await friendApp.getButton('Sign in to accept').click();
  await enterEmailAndCode(friendApp, createEmail());
  await friendApp.page.getByLabel('Display name').fill('Alex');
  await friendApp.getButton('Create account').click();

  await expect(friendApp.page.getByText('You and Sam are now friends')).toBeVisible();
  for (const phone of [app, friendApp]) {
    await phone.navigateTo('Settings');
    await expect(phone.page.getByTestId('pro-status')).toContainText('7 extra Pro days from invites');
  }
});

test('acceptance: deleting the account signs out, empties history and makes sign-in fail', async ({
  app,
  friendApp,
}) => {
  const [sam, alex] = await createFriends(backend);
  await Promise.all([openAppAs(app, sam), openAppAs(friendApp, alex)]);
  await friendApp.getButton('Cheer Sam').waitFor();
  await addSessions(app, [createSession()]);

  await app.navigateTo('Settings');
  await app.getButton('Delete account').click();
  await app.getButton('Delete account and data').click();

  await expect(app.page.getByText('Your account and data were deleted.')).toBeVisible();
  await expect(friendApp.page.getByText('No friends yet')).toBeVisible();
  await app.openApp('/social');
  expect(await app.getSessions()).toEqual([]);
  await app.getButton('Sign in').click();
  await enterEmailAndCode(app, sam.email);
  await expect(app.page.getByText(`There's no account for ${sam.email}.`)).toBeVisible();
});

test('a second phone without Pro restores the backup', async ({ app, friendApp: secondApp }) => {
  const sam = await createUser(backend, 'Sam');
  await Promise.all([openAppAs(app, sam), openAppAs(secondApp, sam)]);
  await addSessions(app, [createSession({ routineName: 'Piernas 💪' })]);
  await grantPro(app);
  await app.navigateTo('Settings');
  await app.page.getByText('Last backup:').waitFor();

  await secondApp.navigateTo('Settings');
  await secondApp.getButton('Restore').click();

  await expect(secondApp.page.getByText('Restored 1 workout.')).toBeVisible();
  expect(await secondApp.getSessions()).toEqual(await app.getSessions());
});
