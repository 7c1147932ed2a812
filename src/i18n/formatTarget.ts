import i18next from 'i18next';

import type { PlannedSet } from '../domain/training/plan';

export function formatTarget({ targetReps = 0, targetSeconds }: PlannedSet): string {
  return targetSeconds === undefined
    ? i18next.t('common:amounts.reps', { count: targetReps })
    : i18next.t('common:amounts.seconds', { value: targetSeconds });
}
