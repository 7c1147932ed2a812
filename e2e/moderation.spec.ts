import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { runPythonModule } from '../dev/server/serverProcesses';
import { startServerStack, type ServerStack } from './support/serverStack';

const MODERATOR_EMAIL = 'moderator@example.com';

let stack: ServerStack;
let reporter;

function getAuthHeaders(account) {
  return { Authorization: `Bearer ${account.token}` };
}

async function createReportedAccount(request, displayName, reason, text) {
  const account = await stack.createAccount(`${randomUUID()}@example.com`, displayName);
  await request.post(`${stack.apiUrl}/api/v1/reports`, {
    headers: getAuthHeaders(reporter),
    data: { id: randomUUID(), targetUserId: account.profile.id, reason, text },
    failOnStatusCode: true,
  });
  return account;
}

async function getProfileStatus(request, account) {
  return (await request.get(`${stack.apiUrl}/api/v1/me`, { headers: getAuthHeaders(account) })).status();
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
    reporter = await stack.createAccount('reporter@example.com', 'Priya');
    await stack.createAccount(MODERATOR_EMAIL, 'Morgan');
    await runPythonModule(['formcue', 'grant-moderator', MODERATOR_EMAIL], stack.environment);
  });

  test.afterAll(() => stack?.stop());

  test('a reported account is locked out from its suspension until it is reinstated', async ({
    page,
    request,
  }) => {
    const account = await createReportedAccount(request, 'Max', 'cheating', '<b>5,000 reps</b> every day');
    await signInToConsole(page);

    const report = page.getByRole('article').filter({ hasText: '<b>5,000 reps</b> every day' });
    await report.getByRole('button', { name: 'Suspend account' }).click();
    await expect(page.getByRole('status')).toHaveText('Suspended');
    expect(await getProfileStatus(request, account)).toBe(403);

    await page.getByRole('button', { name: 'Reinstate account' }).click();
    await expect(page.getByRole('status')).toHaveText('Active');
    expect(await getProfileStatus(request, account)).toBe(200);
  });

  test('a dismissed report moves from the queue to the audit log', async ({ page, request }) => {
    await createReportedAccount(request, 'Noah', 'spam', 'Too many cheers');
    await signInToConsole(page);

    await page.getByRole('link', { name: 'Spam' }).click();
    await page.getByRole('button', { name: 'Dismiss' }).click();

    await expect(page.getByRole('heading', { name: 'No reports' })).toBeVisible();
    await page.getByRole('link', { name: 'Audit log' }).click();
    await expect(page.getByText('Morgan dismissed a report about Noah')).toBeVisible();
  });
});
