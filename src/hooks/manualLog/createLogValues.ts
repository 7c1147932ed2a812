import { getLocalDate } from '../../domain/dates';
import type { ExerciseId } from '../../domain/exercises/catalogue';
import { groupSetsByExercise } from '../../domain/progress/sessions';
import { convertToMinutes } from '../../domain/progress/totals';
import {
  DEFAULT_MINUTES_PER_SET,
  type ManualLogValues,
  type SetRowValues,
} from '../../domain/training/manualLog';
import type { Session, SetRecord } from '../../domain/training/session';
import type { WeightUnit } from '../../domain/training/weight';
import { formatNumberInput } from '../../i18n/format';
import { formatWeightInput } from '../../i18n/formatWeightInput';
import { createId } from '../../store/createId';
import { useHistoryStore } from '../../store/historyStore';
import { useManualLogDraftStore } from '../../store/manualLogDraftStore';
import { useProfileStore } from '../../store/profileStore';
import { getLastSets } from '../progress/useLastSets';

function createRow(set: SetRecord | null, unit: WeightUnit): SetRowValues {
  return {
    setId: createId(),
    amount: set ? formatNumberInput(set.reps || set.seconds) : '',
    weight: formatWeightInput(set?.weightKg ?? null, unit),
    isChecked: false,
    isAmountLinked: false,
    isWeightLinked: false,
  };
}

export function duplicateRow(row: SetRowValues): SetRowValues {
  return { ...row, setId: createId(), isChecked: false, isAmountLinked: true, isWeightLinked: true };
}

/** Repeats last time's sets, linking the fields that were equal. A new exercise gets one blank row. */
export function createPrefilledRows(exerciseId: ExerciseId, unit: WeightUnit): SetRowValues[] {
  const rows = getLastSets(exerciseId).map((set) => createRow(set, unit));
  if (rows.length === 0) return [createRow(null, unit)];
  return rows.map((row, index) => ({
    ...row,
    isAmountLinked: index > 0 && row.amount === rows[index - 1].amount,
    isWeightLinked: index > 0 && row.weight.text === rows[index - 1].weight.text,
  }));
}

export function createValuesFromSession(session: Session): ManualLogValues {
  const unit = useProfileStore.getState().units;
  const hasDefaultDuration = session.durationSeconds === session.sets.length * DEFAULT_MINUTES_PER_SET * 60;
  return {
    sessionId: session.id,
    localDate: session.localDate,
    unit,
    durationMinutes: hasDefaultDuration ? '' : formatNumberInput(convertToMinutes(session.durationSeconds)),
    exercises: [...groupSetsByExercise(session.sets)].map(([exerciseId, sets]) => ({
      exerciseId,
      rows: sets.map((set) => ({ ...createRow(set, unit), setId: set.id, isChecked: true })),
    })),
  };
}

/** A finished log remains in the draft store until its session is written, and is not restored. */
export function findUnfinishedDraft(): ManualLogValues | null {
  const { draft } = useManualLogDraftStore.getState();
  const isFinished = useHistoryStore.getState().sessions.some(({ id }) => id === draft?.sessionId);
  return isFinished ? null : draft;
}

/** Returns the unfinished draft or an empty log for `localDate`, with `exerciseId` added if it is missing. */
export function createNewLogValues(
  exerciseId: ExerciseId | undefined,
  localDate = getLocalDate(Date.now()),
): ManualLogValues {
  const values: ManualLogValues = findUnfinishedDraft() ?? {
    sessionId: createId(),
    localDate,
    unit: useProfileStore.getState().units,
    durationMinutes: '',
    exercises: [],
  };
  if (!exerciseId || values.exercises.some((exercise) => exercise.exerciseId === exerciseId)) return values;
  const rows = createPrefilledRows(exerciseId, values.unit);
  return { ...values, exercises: [...values.exercises, { exerciseId, rows }] };
}
