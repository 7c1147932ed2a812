import i18next from 'i18next';

import type { PlannedSet } from '../domain/training/plan';
import { estimateDurationMinutes, listExerciseIds } from '../domain/training/plannedSets';
import type { Program } from '../domain/training/programs/catalogue';
import { joinDetails } from './format';

/** Returns the estimated duration and the exercise count. */
export function formatPlanSize(items: readonly PlannedSet[]): string {
  return joinDetails([
    i18next.t('common:amounts.minutes', { value: estimateDurationMinutes(items) }),
    i18next.t('programs:amounts.exercises', { count: listExerciseIds(items).length }),
  ]);
}

export function formatProgramSchedule({ weekPhases, daysPerWeek }: Program): string {
  return joinDetails([
    i18next.t('programs:amounts.weeks', { count: weekPhases.length }),
    i18next.t('programs:amounts.daysPerWeek', { count: daysPerWeek }),
  ]);
}

export function formatProgramEquipment({ equipment }: Program): string {
  if (equipment.length === 0) return i18next.t('catalogue:equipment.none');
  return joinDetails(equipment.map((equipmentId) => i18next.t(`catalogue:equipment.${equipmentId}`)));
}
