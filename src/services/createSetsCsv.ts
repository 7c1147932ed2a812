import { unparse } from 'papaparse';

import type { Session } from '../domain/training/session';
import { convertFromKg, type WeightUnit } from '../domain/training/weight';
import { formatSessionTitle } from '../i18n/formatSessionTitle';

/** Without this mark, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** papaparse's default pattern misses text with a line break, leading spaces or full-width signs. */
const FORMULA_PATTERN = /^\s*[=+\-@\t\r＝＋－＠]/;

const FIELDS = [
  'date',
  'started_at',
  'session_id',
  'workout',
  'source',
  'set_number',
  'exercise',
  'reps',
  'hold_seconds',
  'weight',
  'weight_unit',
  'form_score',
  'cues',
  'session_seconds',
  'session_calories',
  'session_heart_rate',
  'session_note',
] as const;

type Row = Record<(typeof FIELDS)[number], string | number | null | undefined>;

function createRows(session: Session, unit: WeightUnit): Row[] {
  const title = formatSessionTitle(session);
  return session.sets.map((set, index) => ({
    date: session.localDate,
    started_at: session.startedAt,
    session_id: session.id,
    workout: title,
    source: session.source,
    set_number: index + 1,
    exercise: set.exerciseId,
    reps: set.reps,
    hold_seconds: set.seconds,
    weight: set.weightKg === null ? null : Number(convertFromKg(set.weightKg, unit).toFixed(2)),
    weight_unit: set.weightKg === null ? null : unit,
    form_score: set.formScore,
    cues: set.cues.join(' '),
    session_seconds: session.durationSeconds,
    session_calories: Math.round(session.calories),
    session_heart_rate: session.avgHeartRate,
    session_note: session.note,
  }));
}

/** Returns one row per set. Text that a spreadsheet would evaluate is prefixed with an apostrophe. */
export function createSetsCsv(sessions: readonly Session[], unit: WeightUnit): string {
  const data = sessions.flatMap((session) => createRows(session, unit));
  const quotes = (value: unknown): boolean => typeof value === 'string';
  return (
    BYTE_ORDER_MARK + unparse({ fields: [...FIELDS], data }, { quotes, escapeFormulae: FORMULA_PATTERN })
  );
}
