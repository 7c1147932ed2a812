import { FakeApi } from '../../dev/account/fakeApi/FakeApi';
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
