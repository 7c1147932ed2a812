import i18next from 'i18next';

import type { NumberError, NumberLimits } from '../domain/input/parseNumber';

/** Returns the message for a `parseNumber` error, or undefined without one. */
export function formatNumberError(
  error: NumberError | undefined,
  { min, max }: NumberLimits,
): string | undefined {
  return error && i18next.t(`common:numberErrors.${error}`, { min, max });
}
