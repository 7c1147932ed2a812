import { readBody } from '../../src/api/client';
import { createEmail, createFriends, createUser, requestCode, submitCode } from '../support/apiRequests';
import { expect } from '../support/serverFixtures';
import { describeBackends, expectApiError, listItems, test } from './describeBackends';

function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

describeBackends(() => {
  test('a new account is hidden and has no Pro days', async ({ backend }) => {
    expect(await createUser(backend, ' Sam ')).toMatchObject({
      displayName: 'Sam',
      isVisible: false,
      inviteGrants: [],
    });
  });

  test('an address with capitals and spaces is the same account', async ({ backend }) => {
    const sam = await createUser(backend, 'Sam');
    const code = await requestCode(backend, sam.email);

    const { profile } = await submitCode(backend, ` ${sam.email.toUpperCase()} `, code);

    expect(profile.id).toBe(sam.id);
  });

  test('a code works once', async ({ backend }) => {
    const { email } = await createUser(backend, 'Sam');
    const code = await requestCode(backend, email);
    await submitCode(backend, email, code);

    await expectApiError(submitCode(backend, email, code), 400, 'code_expired');
  });

  test('a code expires after five wrong attempts', async ({ backend }) => {
    const email = createEmail();
    const code = await requestCode(backend, email);
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++)
      await expectApiError(submitCode(backend, email, getWrongCode(code)), 400, 'invalid_code');

    await expectApiError(submitCode(backend, email, code), 400, 'code_expired');
  });

  test('a display name can be changed', async ({ backend }) => {
    const { api } = await createUser(backend, 'Sam');

    await api.PATCH('/api/v1/me', { body: { displayName: 'سامي 💪' } });

    expect(await readBody(api.GET('/api/v1/me'))).toMatchObject({ displayName: 'سامي 💪' });
  });

  test('a link is refused as a display name', async ({ backend }) => {
    await expectApiError(createUser(backend, 'https://example.com'), 422, 'display_name_not_allowed');
  });

  test('signing out revokes the token', async ({ backend }) => {
    const { api } = await createUser(backend, 'Sam');

    await api.DELETE('/api/v1/auth/sessions/current');

    await expectApiError(api.GET('/api/v1/me'), 401, 'unauthorized');
  });

  test('a deleted account cannot sign in', async ({ backend }) => {
    const { api, email } = await createUser(backend, 'Sam');

    await api.DELETE('/api/v1/me');

    const code = await requestCode(backend, email);
    await expectApiError(submitCode(backend, email, code), 404, 'account_not_found');
  });

  test("a deleted account leaves its friends' lists", async ({ backend }) => {
    const [sam, alex] = await createFriends(backend);

    await sam.api.DELETE('/api/v1/me');

    expect(await listItems(alex, 'friends')).toEqual([]);
  });
});
