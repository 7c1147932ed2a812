import { useMemo } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { findLastSets } from '../../domain/progress/sessions';
import type { ManualLogValues, SetRowValues } from '../../domain/training/manualLog';
import { listInvalidRows } from '../../domain/training/manualLogRows';
import type { SetRecord } from '../../domain/training/session';
import { useHistoryStore } from '../../store/historyStore';

/** One part of an exercise's card. The `key` of a row is its `setId`. */
export type LogItem = { key: string; exerciseId: ExerciseId; exerciseIndex: number } & (
  | { type: 'header' }
  | { type: 'row'; row: SetRowValues; rowIndex: number; previousSet: SetRecord | undefined }
  | { type: 'footer'; rowCount: number }
);

/** Returns, for each exercise of the log, its sets in the latest session before this one. */
function usePreviousSets(): SetRecord[][] {
  const { control } = useFormContext<ManualLogValues>();
  const sessions = useHistoryStore((history) => history.sessions);
  const sessionId = useWatch({ control, name: 'sessionId' });
  const exerciseIds = useWatch({
    control,
    name: 'exercises',
    compute: (exercises) => exercises.map(({ exerciseId }) => exerciseId),
  });
  return useMemo(() => {
    const sessionIndex = sessions.findIndex(({ id }) => id === sessionId);
    const earlierSessions = sessionIndex === -1 ? sessions : sessions.slice(0, sessionIndex);
    return exerciseIds.map((exerciseId) => findLastSets(earlierSessions, exerciseId));
  }, [exerciseIds, sessionId, sessions]);
}

/** Returns the log as a flat list. All rows are one form field, so those off screen are validated too. */
export function useLogItems(): LogItem[] {
  const previousSets = usePreviousSets();
  const { field } = useController<ManualLogValues, 'exercises'>({
    name: 'exercises',
    rules: { validate: (_exercises, values) => listInvalidRows(values).length === 0 },
  });

  return field.value.flatMap(({ exerciseId, rows }, exerciseIndex): LogItem[] => {
    const exercise = { exerciseId, exerciseIndex };
    const rowItems = rows.map((row, rowIndex): LogItem => {
      const previousSet = previousSets.at(exerciseIndex)?.at(rowIndex);
      return { ...exercise, type: 'row', key: row.setId, row, rowIndex, previousSet };
    });
    return [
      { ...exercise, type: 'header', key: `header-${exerciseIndex}` },
      ...rowItems,
      { ...exercise, type: 'footer', key: `footer-${exerciseIndex}`, rowCount: rows.length },
    ];
  });
}
