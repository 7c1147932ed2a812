import i18next from 'i18next';

import { findFormRule, type ExerciseId } from '../../domain/exercises/catalogue';
import type { RepRecord } from '../../domain/tracking/types';

export interface RepSelectionProps {
  reps: RepRecord[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Returns the position, from 1, of `reps[index]` among the counted reps. */
export function getRepNumber(reps: RepRecord[], index: number): number {
  return reps.slice(0, index + 1).filter((rep) => !rep.isPartial).length;
}

export function formatRepTitle(reps: RepRecord[], index: number): string {
  if (reps[index].isPartial) return i18next.t('cameraSet:summary.partialRep');
  return i18next.t('cameraSet:summary.rep', { number: getRepNumber(reps, index) });
}

/** Names the rep's first fault, or says that it had none. */
export function formatRepForm(exerciseId: ExerciseId, { faultIds }: RepRecord): string {
  const rule = faultIds.length > 0 ? findFormRule(exerciseId, faultIds[0]) : undefined;
  return rule
    ? i18next.t(`coaching:messages.${rule.messageId}.mistake`)
    : i18next.t('cameraSet:summary.goodForm');
}
