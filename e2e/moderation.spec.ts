import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { runPythonModule } from '../dev/server/serverProcesses';
import { createUser } from './support/apiRequests';
import { createServerBackend } from './support/serverFixtures';
import { startServerStack, type ServerStack } from './support/serverStack';

const MODERATOR_EMAIL = 'moderator@example.com';

let stack: ServerStack;
let reporter;

async function createReportedUser(displayName, reason, text) {
  const user = await createUser(createServerBackend(stack), displayName);
  await reporter.api.POST('/api/v1/reports', {
    body: { id: randomUUID(), targetUserId: user.id, reason, text },
  });
  return user;
}

async function signInToConsole(page) {
  await page.goto(`${stack.apiUrl}/console`);
  await page.getByLabel('Email').fill(MODERATOR_EMAIL);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('Code').fill(await stack.readCode(MODERATOR_EMAIL));
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test.describe('Moderation console', () => {
  test.beforeAll(async () => {
    stack = await startServerStack();
    reporter = await createUser(createServerBackend(stack), 'Priya');
    await createUser(createServerBackend(stack), 'Morgan', MODERATOR_EMAIL);
    await runPythonModule(['formcue', 'grant-moderator', MODERATOR_EMAIL], stack.environment);
  });

  test.afterAll(() => stack?.stop());

  test('a reported account is locked out from its suspension until it is reinstated', async ({ page }) => {
    const { api } = await createReportedUser('Max', 'cheating', '<b>5,000 reps</b> every day');
    await signInToConsole(page);

    const report = page.getByRole('article').filter({ hasText: '<b>5,000 reps</b> every day' });
    await report.getByRole('button', { name: 'Suspend account' }).click();
    await expect(page.getByRole('status')).toHaveText('Suspended');
    await expect(api.GET('/api/v1/me')).rejects.toMatchObject({ code: 'account_suspended' });

    await page.getByRole('button', { name: 'Reinstate account' }).click();
    await expect(page.getByRole('status')).toHaveText('Active');
    expect((await api.GET('/api/v1/me')).response.status).toBe(200);
  });

  test('a dismissed report moves from the queue to the audit log', async ({ page }) => {
    await createReportedUser('Noah', 'spam', 'Too many cheers');
    await signInToConsole(page);

    await page.getByRole('link', { name: 'Spam' }).click();
    await page.getByRole('button', { name: 'Dismiss' }).click();

    await expect(page.getByRole('heading', { name: 'No reports' })).toBeVisible();
    await page.getByRole('link', { name: 'Audit log' }).click();
    await expect(page.getByText('Morgan dismissed a report about Noah')).toBeVisible();
  });
});
