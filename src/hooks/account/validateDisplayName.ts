import i18next from 'i18next';

import { MAX_NAME_LENGTH } from '../../domain/training/limits';

/** Returns the message to show at the field, or undefined when the length is valid. */
export function validateDisplayName(text: string): string | undefined {
  const { length } = [...text.trim()];
  if (length === 0) return i18next.t('account:name.empty');
  return length > MAX_NAME_LENGTH ? i18next.t('account:name.tooLong', { max: MAX_NAME_LENGTH }) : undefined;
}
