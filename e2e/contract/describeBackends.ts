import { readBody } from '../../src/api/client';
import { getLocalDate } from '../../src/domain/dates';
import {
  createFakeBackend,
  createServerBackend,
  expect,
  test as serverTest,
} from '../support/serverFixtures';

export const test = serverTest.extend({
  backendName: ['server', { option: true }],
  backend: ({ backendName, stack }, provideFixture) =>
    provideFixture(backendName === 'fake' ? createFakeBackend() : createServerBackend(stack)),
});

/** Runs the same tests against the in-memory fake and against the real server. */
export function describeBackends(defineTests) {
  for (const backendName of ['fake', 'server'])
    test.describe(backendName, () => {
      test.use({ backendName });
      defineTests();
    });
}

export function expectApiError(call, status, code) {
  return expect(call).rejects.toMatchObject({ status, code });
}

export async function listItems(user, path, query = {}) {
  const params = { query: { date: getLocalDate(Date.now()), ...query } };
  return (await readBody(user.api.GET(`/api/v1/${path}`, { params }))).items;
}
