import { hideToast, openSocial, selectFakeApi, signInAsSampleUser } from '../support/account';
import { test } from '../support/fixtures';

const KEYBOARD_HEIGHT_FRACTION = 0.42;

/** The preview has no keyboard, so this shrinks the window to the area that one would leave. */
async function saveScreenshotAboveKeyboard(app, name) {
  const { width, height } = app.page.viewportSize();
  await app.page.setViewportSize({ width, height: Math.round(height * (1 - KEYBOARD_HEIGHT_FRACTION)) });
  await app.saveScreenshot(name);
  await app.page.setViewportSize({ width, height });
}

test('social tab', async ({ app, page }) => {
  await app.openApp('/social');
  await app.saveScreenshot('social-signed-out');
  await signInAsSampleUser(app);
  await app.saveScreenshot('social-friends');
  await app.getButton(await app.translateKey('social:paste.action')).scrollIntoViewIfNeeded();
  await app.saveScreenshot('social-invites');
  await openSocial(app, 'leaderboard');
  await app.saveScreenshot('social-leaderboard');
  await app.pressButton('social:leaderboard.metric');
  await app.saveScreenshot('social-leaderboard-filter');
  await page.getByRole('radio').first().click();
  await openSocial(app, 'challenges');
  await app.saveScreenshot('social-challenges');
  await page.getByTestId('challenge-card').first().click();
  await app.saveScreenshot('social-challenge-joined');
  await page.getByTestId('ranking-entry').last().scrollIntoViewIfNeeded();
  await app.saveScreenshot('social-challenge-standings');
  await openSocial(app);
  await page.getByTestId('challenge-card').last().click();
  await app.saveScreenshot('social-challenge-open');
});

test('social person menu and offline states', async ({ app, page }) => {
  await app.openApp('/social');
  await signInAsSampleUser(app);
  await page.getByTestId('friend-row').first().click();
  await app.saveScreenshot('social-person-menu');
  await app.pressButton('social:report.action');
  await app.pressButton('social:report.reasons.cheating');
  await app.saveScreenshot('social-report');
  await app.pressButton('common:actions.cancel');

  await page.evaluate(() => formcue.services.apiTransport.fake.setReachable(false));
  await page.getByTestId('friend-row').first().click();
  await app.pressButton('social:block.action');
  await app.saveScreenshot('social-block');
  await app.pressButton('social:block.action');
  await hideToast(app);
  await page.getByRole('switch').first().click();
  await app.saveScreenshot('social-offline');
  await openSocial(app, 'challenges');
  await app.saveScreenshot('social-offline-uncached');

  await page.evaluate(() => formcue.services.apiTransport.fake.setReachable(true));
  await app.navigateTo('BlockedPeople');
  await app.saveScreenshot('social-blocked-people');
});

test('invite and sign-up', async ({ app, page }) => {
  await app.openApp('/social');
  await selectFakeApi(app);
  const token = await page.evaluate(() => {
    const { database } = formcue.services.apiTransport.fake;
    formcue.account.seedSampleUsers(database);
    return database.invites[0].token;
  });
  await app.navigateTo('Invite', { token: 'unknown' });
  await app.saveScreenshot('invite-unavailable');
  await app.navigateTo('Invite', { token });
  await app.saveScreenshot('invite');

  await app.pressButton('social:accept.signIn');
  await page.getByTestId('email-field').fill('sam@example.com');
  await app.saveScreenshot('sign-in-email');
  await saveScreenshotAboveKeyboard(app, 'sign-in-email-keyboard');
  await app.pressButton('account:email.submit');
  await page.getByTestId('code-field').fill('482');
  await app.saveScreenshot('sign-in-code');
  const { code } = await page.evaluate(() =>
    formcue.services.apiTransport.fake.database.codesByEmail.get('sam@example.com'),
  );
  await page.getByTestId('code-field').fill(code === '000000' ? '111111' : '000000');
  await app.saveScreenshot('sign-in-code-invalid');
  await page.getByTestId('code-field').fill(code);
  await page.getByTestId('display-name-field').fill('Sam Rivera');
  await app.saveScreenshot('sign-in-display-name');
  await app.pressButton('account:create.submit');
  await app.saveScreenshot('invite-accepted');
});

test('social tab of a new account', async ({ app, page }) => {
  await app.openApp('/social');
  await selectFakeApi(app);
  await page.evaluate(() => {
    const { database } = formcue.services.apiTransport.fake;
    const user = database.createUser('sam@example.com', 'Sam Rivera');
    return formcue.account.signIn(formcue.services, database.createSession(user));
  });
  await app.saveScreenshot('social-empty');
  await app.pressButton('social:paste.action');
  await app.saveScreenshot('social-paste-invite');
});

test('social loading and suspension', async ({ app, page }) => {
  await app.openApp('/social');
  await signInAsSampleUser(app);
  await page.getByTestId('friend-row').first().waitFor();
  await page.evaluate(
    () => void (formcue.services.apiTransport.sendRequest = () => new Promise(() => undefined)),
  );
  await openSocial(app, 'challenges');
  await app.saveScreenshot('social-loading');

  await page.evaluate(() => {
    const { apiTransport } = formcue.services;
    delete apiTransport.sendRequest;
    apiTransport.fake.database.findUserByEmail('alex@example.com').isSuspended = true;
    apiTransport.fake.setReachable(false);
    apiTransport.fake.setReachable(true);
  });
  await app.saveScreenshot('social-suspended');
});

test('social long names', async ({ app, page }) => {
  await app.openApp('/social');
  await page.evaluate(() => {
    const { database } = formcue.services.apiTransport.fake;
    formcue.account.seedSampleUsers(database);
    const displayNames = {
      maya: 'W'.repeat(40),
      diego: 'Maximiliane von Hohenzollern-Sigmaringen',
      priya: 'ليلى عبد الرحمن',
      jonas: '<b>Jonas</b> $t(common:tabs.Home)',
    };
    for (const [name, displayName] of Object.entries(displayNames))
      database.findUserByEmail(`${name}@example.com`).profile.displayName = displayName;
  });
  await signInAsSampleUser(app);
  await app.saveScreenshot('social-long-names-friends');
  await openSocial(app, 'leaderboard');
  await app.saveScreenshot('social-long-names-leaderboard');
  await page.getByTestId('ranking-entry').filter({ hasText: 'Jonas' }).click();
  await app.pressButton('social:block.action');
  await app.saveScreenshot('social-long-names-block');
});
