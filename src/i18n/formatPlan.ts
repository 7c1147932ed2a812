import i18next from 'i18next';

import type { PlannedSet } from '../domain/training/plan';
import { estimateDurationMinutes, listExerciseIds } from '../domain/training/plannedSets';
import type { Program } from '../domain/training/programs/catalogue';
import { joinDetails } from './format';

const NO_BREAK_SPACE = '\u00a0';

/** Returns the estimated duration and the exercise count. A line can break only between the two. */
export function formatPlanSize(items: readonly PlannedSet[]): string {
  const details = [
    i18next.t('common:amounts.minutes', { value: estimateDurationMinutes(items) }),
    i18next.t('programs:amounts.exercises', { count: listExerciseIds(items).length }),
  ];
  return joinDetails(details.map((detail) => detail.replaceAll(' ', NO_BREAK_SPACE)));
}

export function formatProgramEquipment({ equipment }: Program): string {
  if (equipment.length === 0) return i18next.t('catalogue:equipment.none');
  return joinDetails(equipment.map((equipmentId) => i18next.t(`catalogue:equipment.${equipmentId}`)));
}
