import { ApiError } from '../../../src/api/errors';
import { CODE_LENGTH, parseEmail } from '../../../src/domain/social/signInFields';
import { authenticateUser, defineRoute, getCaller } from './routing';

const MAX_FAILED_ATTEMPT_COUNT = 5;

function normalizeEmail(text: string): string {
  const email = parseEmail(text);
  if (email === null) throw new ApiError(422, 'validation_error');
  return email;
}

/** Rejects links. The server also has a word list. */
function parseDisplayName(displayName: string): string {
  if (/:\/\/|www\./.test(displayName)) throw new ApiError(422, 'display_name_not_allowed');
  return displayName.trim();
}

export const ACCOUNT_ROUTES = [
  defineRoute<'request_code'>('POST /auth/codes', ({ database, body }) => {
    const code = String(Math.floor(Math.random() * 10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    database.codesByEmail.set(normalizeEmail(body.email), { code, failedAttemptCount: 0 });
  }),

  defineRoute<'sign_in'>('POST /auth/sessions', ({ database, body }) => {
    const email = normalizeEmail(body.email);
    const storedCode = database.codesByEmail.get(email);
    if (!storedCode || storedCode.failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT)
      throw new ApiError(400, 'code_expired');
    if (storedCode.code !== body.code) {
      storedCode.failedAttemptCount += 1;
      throw new ApiError(400, 'invalid_code');
    }
    database.codesByEmail.delete(email);
    const user = database.findUserByEmail(email);
    if (user?.isSuspended) throw new ApiError(403, 'account_suspended');
    if (user) return database.createSession(user);
    const signupToken = database.createId();
    database.emailsBySignupToken.set(signupToken, email);
    throw new ApiError(404, 'account_not_found', { signupToken });
  }),

  defineRoute<'create_account'>('POST /auth/accounts', ({ database, body }) => {
    const displayName = parseDisplayName(body.displayName);
    const email = database.emailsBySignupToken.get(body.signupToken);
    if (!email) throw new ApiError(400, 'invalid_signup_token');
    database.emailsBySignupToken.delete(body.signupToken);
    return database.createSession(database.createUser(email, displayName));
  }),

  defineRoute<'sign_out'>('DELETE /auth/sessions/current', (request) => {
    authenticateUser(request);
    request.database.userIdsByToken.delete(request.token);
  }),

  defineRoute<'get_profile'>('GET /me', (request) => getCaller(request).profile),

  defineRoute<'update_profile'>('PATCH /me', (request) => {
    const { profile, friendIds } = getCaller(request);
    profile.displayName = parseDisplayName(request.body.displayName);
    request.database.publishEvent([...friendIds], { type: 'friends_changed' });
    return profile;
  }),

  defineRoute<'set_visibility'>('PUT /me/visibility', (request) => {
    const { profile, friendIds } = getCaller(request);
    profile.isVisible = request.body.isVisible;
    request.database.publishEvent([...friendIds], { type: 'leaderboard_changed' });
    return profile;
  }),

  defineRoute<'delete_account'>('DELETE /me', (request) => {
    const { profile, friendIds } = authenticateUser(request);
    request.database.usersById.delete(profile.id);
    request.database.publishEvent([...friendIds], { type: 'friends_changed' });
  }),
];
