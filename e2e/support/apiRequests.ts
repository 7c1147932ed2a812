/** Account requests that work on the server and on the in-memory fake. */
import { randomUUID } from 'node:crypto';

import { createApiClient, readBody } from '../../src/api/client';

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
