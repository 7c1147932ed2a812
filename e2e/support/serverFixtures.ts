import { randomUUID } from 'node:crypto';

import { FakeApi } from '../../dev/account/fakeApi/FakeApi';
import { createApiClient, readBody } from '../../src/api/client';
import { AppDriver } from './AppDriver';
import { test as appTest, expect } from './fixtures';
import { startServerStack, type ServerStack } from './serverStack';

/** Adds one server stack per worker, and a second phone with its own storage. */
export const test = appTest.extend<{ friendApp: AppDriver }, { stack: ServerStack }>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provideFixture, { project }) => {
      const stack = await startServerStack({ corsOrigins: [project.use.baseURL] });
      await provideFixture(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  friendApp: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    await provideFixture(new AppDriver(await context.newPage()));
    await context.close();
  },
});

export { expect };

export function createServerBackend(stack) {
  return {
    transport: { baseUrl: stack.apiUrl, sendRequest: (request) => fetch(request) },
    readCode: stack.readCode,
  };
}

export function createFakeBackend() {
  const transport = new FakeApi();
  return { transport, readCode: async (email) => transport.database.codesByEmail.get(email).code };
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export async function requestCode({ transport, readCode }, email) {
  await createApiClient({ transport }).POST('/api/v1/auth/codes', { body: { email } });
  return readCode(email);
}

export function submitCode({ transport }, email, code) {
  return readBody(createApiClient({ transport }).POST('/api/v1/auth/sessions', { body: { email, code } }));
}

/** Returns a new account's profile, its `credentials` and a signed-in `api` client. */
export async function createUser(backend, displayName, email = createEmail()) {
  const { transport } = backend;
  const code = await requestCode(backend, email);
  const { signupToken } = await submitCode(backend, email, code).catch((error) => error.details);
  const credentials = await readBody(
    createApiClient({ transport }).POST('/api/v1/auth/accounts', { body: { signupToken, displayName } }),
  );
  return {
    ...credentials.profile,
    credentials,
    api: createApiClient({ transport, token: credentials.token }),
  };
}

export function createInvite(user) {
  return readBody(user.api.POST('/api/v1/invites'));
}

export function acceptInvite(user, { token }) {
  return readBody(user.api.POST('/api/v1/invite-links/{token}/accept', { params: { path: { token } } }));
}

/** Returns Sam and Alex, who are friends and have no Pro days. */
export async function createFriends(backend) {
  const [sam, alex] = await Promise.all([createUser(backend, 'Sam'), createUser(backend, 'Alex')]);
  await acceptInvite(alex, await createInvite(sam));
  return [sam, alex];
}

export function setVisibility(user, isVisible) {
  return user.api.PUT('/api/v1/me/visibility', { body: { isVisible } });
}
