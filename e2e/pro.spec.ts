import { createSession, createSetRecord } from '../test/createSession';
import { denyCamera } from './support/cameraSet';
import { expect, test } from './support/fixtures';
import { addSessions } from './support/history';
import { grantPro, setBillingOutcome, uninstallApp } from './support/pro';
import { enrollInProgram } from './support/training';

const PRO_EXERCISE_URL = '/exercises/burpee';

test('a purchase opens the Pro exercise that a link pointed to', async ({ app, page }) => {
  await app.openApp(PRO_EXERCISE_URL);
  await expect(app.getButton('Unlock Pro')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Burpee' })).toBeHidden();

  await app.getButton('Unlock Pro').click();

  await expect(page.getByRole('heading', { name: 'Burpee' })).toBeVisible();
});

test('the next day of a Pro program needs Pro, and starts after a purchase', async ({ app, page }) => {
  await app.openApp();
  await denyCamera(app);
  await enrollInProgram(app, 'complete-athlete');
  await app.getButton('Start workout').click();

  await app.getButton('Unlock Pro').click();

  await expect(page.getByText('Formcue needs the camera')).toBeVisible();
});

test('a camera set of a Pro exercise needs Pro', async ({ app }) => {
  await app.openApp();

  await app.navigateTo('CameraSet', { exerciseId: 'burpee' });

  await expect(app.getButton('Unlock Pro')).toBeVisible();
});

test('a purchase survives a restart while the store is unreachable', async ({ app, page }) => {
  await app.openApp('/settings');
  await app.getButton('See plans').click();
  await app.getButton('Unlock Pro').click();
  await expect(app.getButton('Manage subscription')).toBeVisible();
  await setBillingOutcome(app, 'unreachable');

  await app.openApp('/settings');

  await expect(page.getByTestId('pro-status')).toContainText('Yearly plan');
});

test('Restore purchases brings a plan back after a reinstall', async ({ app, page }) => {
  await app.openApp('/settings');
  await grantPro(app, 'lifetime');
  // A reachable store would restore the plan at launch, before the button could.
  await setBillingOutcome(app, 'unreachable');
  await uninstallApp(app);
  await app.openApp('/settings');
  await app.getButton('See plans').click();
  await setBillingOutcome(app, 'granted');

  await app.getButton('Restore purchases').click();

  await expect(page.getByTestId('pro-status')).toContainText('Lifetime plan');
});

test('an expired plan keeps the history and the theme', async ({ app, page }) => {
  const session = createSession({ sets: [createSetRecord({ exerciseId: 'burpee' })] });
  await page.clock.setSystemTime(session.endedAt);
  await app.openApp('/settings');
  await grantPro(app, 'monthly');
  await page.getByTestId('theme-cobalt').click();
  await addSessions(app, [session]);
  await page.evaluate(() => formcue.services.billing.cancelRenewal());
  await expect(page.getByTestId('pro-status')).toContainText('Ends on February 8, 2027');

  await page.clock.setSystemTime('2027-02-10');
  await app.openApp('/settings');

  await expect(page.getByTestId('pro-status')).toContainText('free plan');
  await expect(page.getByTestId('theme-cobalt')).toBeChecked();
  await app.navigateTo('SessionDetail', { sessionId: session.id });
  await expect(page.getByText('Burpee').last()).toBeVisible();
});

test('closing the paywall discards the action that opened it', async ({ app, page }) => {
  await app.openApp('/settings');
  await page.getByTestId('app-icon-gold').click();
  await app.getButton('Close').click();

  await app.getButton('See plans').click();
  await app.getButton('Unlock Pro').click();

  await expect(app.getButton('Manage subscription')).toBeVisible();
  await expect(page.getByTestId('app-icon-midnight')).toBeChecked();
});
