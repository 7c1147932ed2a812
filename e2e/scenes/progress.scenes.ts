import { getLocalDate } from '../../src/domain/dates';
import { addDays, createDateRange } from '../../src/domain/progress/calendar';
import { createSession, createSetRecord } from '../../test/createSession';
import { test } from '../support/fixtures';
import { addSessions, getSessionRows, loadSampleHistory, openProgress } from '../support/history';

function scrollToElement(locator, block = 'center') {
  return locator.evaluate((element, position) => element.scrollIntoView({ block: position }), block);
}

async function captureSheet(app, testId, name) {
  await app.page.getByTestId(testId).click();
  await app.saveScreenshot(name);
  await app.page.keyboard.press('Escape');
}

test.beforeEach(({ app }) => app.openApp());

test('progress overview', async ({ app, page }) => {
  await loadSampleHistory(app, 'three-months');
  await openProgress(app, 'overview');
  await app.saveScreenshot('progress-overview');
  await captureSheet(app, 'level-tile', 'progress-level');
  await captureSheet(app, 'streak-tile', 'progress-streak');
  await captureSheet(app, 'trend-exercise', 'progress-exercise-picker');
  await scrollToElement(page.getByTestId('fault-trend').first());
  await app.saveScreenshot('progress-form');
  await scrollToElement(page.getByTestId('year-review-banner'));
  await app.saveScreenshot('progress-week');
  await page.getByTestId('year-review-banner').click();
  await app.saveScreenshot('year-review-partial');
});

test('records, badges and history', async ({ app, page }) => {
  await loadSampleHistory(app, 'three-months');
  await openProgress(app, 'records');
  await app.saveScreenshot('progress-records');
  await openProgress(app, 'badges');
  await app.saveScreenshot('progress-badges');
  await captureSheet(app, 'badge-on-fire', 'progress-badge-earned');
  await captureSheet(app, 'badge-graduate', 'progress-badge-locked');
  await openProgress(app, 'history');
  await app.saveScreenshot('progress-history');
  await getSessionRows(app).first().click();
  await app.saveScreenshot('session-detail');
  await app.pressButton('common:actions.delete');
  await app.saveScreenshot('session-deleted');
  await getSessionRows(app).first().click();
  await app.pressButton('common:actions.edit');
  await app.saveScreenshot('session-edit');
});

test('ten years of progress', async ({ app, page }) => {
  await loadSampleHistory(app, 'ten-years');
  await openProgress(app, 'badges');
  await scrollToElement(page.getByTestId('badge-first-step'), 'start');
  await app.saveScreenshot('progress-badges-ten-years');
  await openProgress(app, 'history');
  await page.getByTestId('calendar-title').click();
  await app.pressButton('progress:history.previousYear');
  await app.saveScreenshot('progress-history-months');
  await page.getByTestId('calendar-title').click();
  await app.pressButton('progress:history.previousMonth');
  await page.getByTestId('calendar-day-active').first().click();
  await scrollToElement(getSessionRows(app).first());
  await app.saveScreenshot('progress-history-day');
  await openProgress(app, 'overview');
  await page.getByRole('tab', { name: await app.translateKey('progress:ranges.all'), exact: true }).click();
  await scrollToElement(page.getByTestId('chart-est1RM'), 'start');
  await app.saveScreenshot('progress-charts-ten-years');
  await page.getByTestId('year-review-banner').click();
  await app.saveScreenshot('year-review');
});

test('streak freeze', async ({ app, page }) => {
  const today = getLocalDate(Date.now());
  const dates = createDateRange(addDays(today, -8), addDays(today, -2));
  await addSessions(
    app,
    dates.map((localDate) => createSession({ localDate })),
  );
  await app.saveScreenshot('home-freeze-used');
  await openProgress(app, 'overview');
  await app.saveScreenshot('progress-freeze-used');
  await openProgress(app, 'history');
  if (today.endsWith('-01')) await app.pressButton('progress:history.previousMonth');
  await page.getByTestId('calendar-day-frozen').click();
  await scrollToElement(app.getButton(await app.translateKey('progress:history.logDay')));
  await app.saveScreenshot('progress-missed-day');
});

test('progress of a new user', async ({ app }) => {
  await openProgress(app, 'badges');
  await app.saveScreenshot('progress-badges-empty');
  await openProgress(app, 'overview');
  await app.saveScreenshot('progress-empty');
  const session = createSession({ sets: [8, 8, 40].map((reps) => createSetRecord({ reps, weightKg: 20 })) });
  await addSessions(app, [{ ...session, localDate: '2020-01-01' }]);
  await app.saveScreenshot('progress-chart-old-point');
  await addSessions(app, [{ ...session, localDate: getLocalDate(Date.now()) }]);
  await app.saveScreenshot('progress-chart-one-point');
  await app.navigateTo('WorkoutSummary', { sessionId: session.id });
  await app.saveScreenshot('progress-celebration');
  await app.navigateTo('SessionDetail', { sessionId: 'unknown' });
  await app.saveScreenshot('session-missing');
});
