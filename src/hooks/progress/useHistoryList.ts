import { useMemo, useState } from 'react';

import { getMonth } from '../../domain/progress/calendar';
import { groupItems } from '../../domain/progress/collections';
import type { Session } from '../../domain/training/session';
import { useHistoryStore } from '../../store/historyStore';
import { useToday } from '../useToday';

export type HistoryItem =
  | { type: 'month'; key: string; month: string; sessionCount: number }
  | { type: 'session'; key: string; session: Session };

export interface CalendarSelection {
  /** YYYY-MM. */
  month: string;
  date: string | null;
}

interface HistoryList {
  /** Newest first: the selected date, or else the selected month and all earlier ones. */
  items: HistoryItem[];
  sessions: Session[];
  selection: CalendarSelection;
  setSelection(selection: CalendarSelection): void;
}

function createSessionItem(session: Session): HistoryItem {
  return { type: 'session', key: session.id, session };
}

function createMonthItems(sessions: readonly Session[]): HistoryItem[] {
  return [...groupItems(sessions, (session) => getMonth(session.localDate))].flatMap(
    ([month, monthSessions]) => [
      { type: 'month', key: month, month, sessionCount: monthSessions.length },
      ...monthSessions.map(createSessionItem),
    ],
  );
}

export function useHistoryList(): HistoryList {
  const allSessions = useHistoryStore((history) => history.sessions);
  const currentMonth = getMonth(useToday());
  const [selection, setSelection] = useState<CalendarSelection>({ month: currentMonth, date: null });
  const list = useMemo(() => {
    function isListed({ localDate }: Session): boolean {
      if (selection.date) return localDate === selection.date;
      // The current month also lists sessions that travel or a wrong clock has dated in the future.
      return selection.month === currentMonth || getMonth(localDate) <= selection.month;
    }
    const sessions = allSessions.filter(isListed).reverse();
    return { sessions, items: selection.date ? sessions.map(createSessionItem) : createMonthItems(sessions) };
  }, [allSessions, currentMonth, selection]);
  return { ...list, selection, setSelection };
}
