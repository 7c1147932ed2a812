import i18next from 'i18next';

import type { Cue } from '../domain/tracking/types';

export function formatCue(cue: Cue): string {
  if (cue.kind === 'praise') return i18next.t('coaching:praise');
  if (cue.kind === 'out-of-view') return i18next.t(`coaching:outOfView.${cue.target}`);
  return i18next.t(`coaching:messages.${cue.rule.messageId}.cue`, { context: cue.side });
}
