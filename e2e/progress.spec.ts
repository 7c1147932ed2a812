import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import { createDateRange } from '../src/domain/progress/calendar';
import { createSession, createSetRecord } from '../test/createSession';
import { expect, test } from './support/fixtures';
import { addSessions, getSessionRows, loadSampleHistory, openProgress } from './support/history';

function createLiftSession(localDate, weightKg, setValues = {}) {
  return createSession({ localDate, sets: [createSetRecord({ reps: 8, weightKg, ...setValues })] });
}

test.use({ timezoneId: 'America/New_York' });

test.beforeEach(async ({ app, page }) => {
  await page.clock.install({ time: '2027-01-08T12:00:00-05:00' });
  await app.openApp();
});

test('acceptance: Streak freeze', async ({ app, page }) => {
  await addSessions(
    app,
    createDateRange('2027-01-01', '2027-01-07').map((localDate) => createSession({ localDate })),
  );
  await openProgress(app, 'overview');
  await expect(app.getButton('7-day streak, 1 freeze')).toBeVisible();

  await page.clock.fastForward('24:00:00');

  await expect(app.getButton('7-day streak, 0 freezes')).toBeVisible();
  await openProgress(app, 'history');
  await app.getButton('Friday, January 8, freeze used').click();
  await expect(page.getByRole('alert')).toHaveText(
    'You missed Friday, January 8, so a freeze kept your streak going.',
  );
});

test('keeps a session from 00:55 at +05:30 on its date after travel west', async ({ app, page }) => {
  await addSessions(app, [createSession({ localDate: '2026-12-18', startedAt: '2026-12-17T19:25:00.000Z' })]);

  await openProgress(app, 'history');
  await app.getButton('Previous month').click();

  await expect(page.getByTestId('calendar-day-active')).toHaveText('18');
  await expect(getSessionRows(app)).toHaveAccessibleName(/December 18/);
});

test('logs a workout for a missed day from the calendar', async ({ app }) => {
  await addSessions(app, [createLiftSession('2027-01-04', 40)]);
  await openProgress(app, 'history');
  await app.getButton('Tuesday, January 5, no workout').click();

  await app.getButton('Log a workout for this day').click();
  await app.getButton('Squat').click();
  await app.getButton('Finish').click();
  await app.getButton('Done').click();

  expect((await app.getSessions()).map(({ localDate }) => localDate)).toEqual(['2027-01-04', '2027-01-05']);
});

test.describe('with 500 kg logged by mistake', () => {
  test.beforeEach(async ({ app }) => {
    await addSessions(app, [createLiftSession('2027-01-04', 40), createLiftSession('2027-01-06', 500)]);
    await openProgress(app, 'records');
    await app.getButton(/Top weight, 500 kg/).click();
  });

  test('recalculates records and charts after an edit', async ({ app, page }) => {
    await app.getButton('Edit').click();
    await page.getByLabel(/Weight.*set 1/).fill('50');
    await app.getButton('Save').click();
    await app.getButton('Back').click();

    await expect(app.getButton(/Top weight, 50 kg/)).toBeVisible();
    await openProgress(app, 'overview');
    await expect(page.getByTestId('chart-est1RM')).toHaveAccessibleName(/The best was 63.3 kg/);
  });

  test('recalculates records and XP after a deletion', async ({ app }) => {
    await app.getButton('Delete').click();

    await expect(app.getButton(/Top weight, 40 kg/)).toBeVisible();
    await expect(app.getButton('Level 1, 42 XP to go')).toBeVisible();
  });

  test('restores the session on undo', async ({ app }) => {
    await app.getButton('Delete').click();
    await app.getButton('Undo').click();

    await expect(app.getButton(/Top weight, 500 kg/)).toBeVisible();
  });
});

test.describe('with two camera sessions', () => {
  test.beforeEach(async ({ app }) => {
    const setValues = { formScore: 70, cues: ['knee-valgus'] };
    await addSessions(app, [
      createLiftSession('2027-01-04', 30, setValues),
      createLiftSession('2027-01-06', 50, setValues),
    ]);
    await openProgress(app, 'overview');
  });

  test('reads out the touched point of a chart', async ({ page }) => {
    const chart = page.getByTestId('chart-est1RM');

    await chart.click({ position: { x: 20, y: 150 } });

    await expect(chart.getByTestId('chart-readout')).toHaveText('38 kgJan 4, 2027');
  });

  test('follows a drag across a chart', async ({ page }) => {
    const chart = page.getByTestId('chart-est1RM');

    await chart.dragTo(chart, {
      sourcePosition: { x: 250, y: 150 },
      targetPosition: { x: 20, y: 150 },
      steps: 8,
    });

    await expect(chart.getByTestId('chart-readout')).toHaveText('38 kgJan 4, 2027');
  });

  test('links a fault to its correction', async ({ page }) => {
    await page.getByTestId('fault-trend').click();

    await expect
      .poll(() => page.evaluate(() => formcue.navigationRef.getCurrentRoute()))
      .toMatchObject({ name: 'FormCorrection', params: { exerciseId: 'squat', faultId: 'knee-valgus' } });
  });

  test('exports every set as CSV', async ({ app, page }) => {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      app.getButton('Export all sets').click(),
    ]);

    expect(readFileSync(await download.path(), 'utf8').match(/"squat",8,0,\d+/g)).toEqual([
      '"squat",8,0,30',
      '"squat",8,0,50',
    ]);
  });

  test('reports a failed export', async ({ app, page }) => {
    await page.evaluate(() => (formcue.services.sharing.rejectsSharing = true));

    await app.getButton('Export all sets').click();

    await expect(page.getByRole('alert')).toContainText("couldn't be shared");
  });

  test('shares the year in review as a 9:16 image', async ({ app, page }) => {
    await app.getButton('Your 2027 in review').click();

    const [download] = await Promise.all([page.waitForEvent('download'), app.getButton('Share').click()]);

    expect(await sharp(await download.path()).metadata()).toMatchObject({
      format: 'png',
      width: 1080,
      height: 1920,
    });
  });
});

test('reports a corrupt month at launch', async ({ app, page }) => {
  await app.storeValue('history/2026-12', { sessions: 'corrupt' });

  await app.openApp();

  await expect(page.getByRole('alert')).toContainText('Some saved data was damaged');
});

test('shows a session beside the list on a tablet', async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await addSessions(app, [createSession({ avgHeartRate: 131, note: 'A steady tempo.' })]);

  await openProgress(app, 'history');

  await expect(getSessionRows(app)).toBeVisible();
  await expect(page.getByText('131Avg. heart rate')).toBeVisible();
});

test('renders only the visible rows of ten years of history', async ({ app, page }) => {
  await loadSampleHistory(app, 'ten-years');
  await app.openApp();

  await openProgress(app, 'history');

  await expect(getSessionRows(app).first()).toBeVisible();
  expect(await getSessionRows(app).count()).toBeLessThan(40);
});
