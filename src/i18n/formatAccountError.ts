import i18next from 'i18next';

import { ApiError, NetworkError } from '../api/errors';
import type { QueuedWrite } from '../api/writes';
import { MAX_SNAPSHOT_MEGABYTES, SnapshotError } from '../domain/sync/snapshotFile';
import { isolateName } from './isolateName';

function formatRateLimit(retryAfterSeconds: number): string {
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  return minuteCount <= 90
    ? i18next.t('account:errors.retryInMinutes', { count: minuteCount })
    : i18next.t('account:errors.retryInHours', { count: Math.ceil(minuteCount / 60) });
}

function formatApiError({ status, code, details }: ApiError): string {
  switch (code) {
    case 'rate_limited':
      return formatRateLimit(details.retryAfterSeconds ?? 60);
    case 'account_suspended':
    case 'backup_not_found':
    case 'challenge_ended':
    case 'challenge_not_found':
    case 'code_expired':
    case 'display_name_not_allowed':
    case 'email_rejected':
    case 'friend_not_found':
    case 'invalid_code':
    case 'invalid_signup_token':
    case 'invite_expired':
    case 'invite_full':
    case 'invite_not_found':
    case 'mail_unavailable':
    case 'own_invite':
    case 'unauthorized':
    case 'user_not_found':
    case 'validation_error':
      return i18next.t(`account:errors.${code}`);
    default:
      return i18next.t(status >= 500 ? 'account:errors.server' : 'account:errors.unknown');
  }
}

/** Returns what to tell the user about a failed account, social or backup action. */
export function formatAccountError(error: unknown): string {
  if (error instanceof ApiError) return formatApiError(error);
  if (error instanceof SnapshotError)
    return i18next.t(`backup:problems.${error.problem}`, { maxMegabytes: MAX_SNAPSHOT_MEGABYTES });
  return i18next.t(error instanceof NetworkError ? 'account:errors.offline' : 'account:errors.unknown');
}

export function formatRejectedWrite(write: QueuedWrite, error: unknown): string {
  return i18next.t(`social:rejected.${write.type}`, {
    name: 'person' in write ? isolateName(write.person.displayName) : '',
    reason: formatAccountError(error),
  });
}
