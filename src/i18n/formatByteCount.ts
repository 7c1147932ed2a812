import i18next from 'i18next';

import { formatNumber } from './format';

export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1024
    ? i18next.t('backup:size.kilobytes', { value: formatNumber(kilobytes) })
    : i18next.t('backup:size.megabytes', {
        value: formatNumber(kilobytes / 1024, { maximumFractionDigits: 1 }),
      });
}
