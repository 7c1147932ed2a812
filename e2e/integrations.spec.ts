import { createSession } from '../test/createSession';
import { expect, test } from './support/fixtures';
import { addSessions } from './support/history';
import { logWorkoutWithNote } from './support/integrations';

const NOTE_PATTERN = /Good work on your squat/;

test('a coaching note appears on Workout Summary, session detail and Home', async ({ app, page }) => {
  const visibleNote = page.getByText(NOTE_PATTERN).filter({ visible: true });
  await app.openApp();
  const sessionId = await logWorkoutWithNote(app);

  for (const routeName of ['WorkoutSummary', 'SessionDetail']) {
    await app.navigateTo(routeName, { sessionId });
    await expect(visibleNote).toHaveCount(1);
  }
  await app.openApp();
  await expect(visibleNote).toHaveCount(1);
});

test('erasing all data leaves only a marker in the cloud', async ({ app, page }) => {
  await app.openApp('/settings');
  await addSessions(app, [createSession()]);
  await page.getByRole('switch', { name: 'iCloud sync' }).click();
  await expect(page.getByText(/^Last synced/)).toBeVisible();

  await app.getButton('Erase all data').click();
  await app.getButton('Erase everything').click();

  await expect
    .poll(() => page.evaluate(() => formcue.services.platformCloud.listFiles()))
    .toMatchObject([{ name: expect.stringMatching(/^erased-/) }]);
});
