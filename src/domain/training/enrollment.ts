import dayjs from 'dayjs';

import { DAYS_PER_WEEK } from '../progress/calendar';
import { adaptDifficulty, scaleTargets, type ProgramSession } from './difficulty';
import type { Enrollment, WorkoutPlan } from './plan';
import { findProgram, type Program } from './programs/catalogue';
import type { ProgramDay } from './programs/types';
import type { Session } from './session';

/** Up to this many days a week, a program leaves room for a rest day after every workout. */
const MAX_ALTERNATING_DAYS_PER_WEEK = 3;

export interface TodayWorkout {
  program: Program;
  /** The next day to train. */
  day: ProgramDay;
  plan: WorkoutPlan;
  /** Advice only: `day` can be started with any status. */
  status: 'due' | 'trainedToday' | 'restDay';
}

function belongsToEnrollment(session: ProgramSession, enrollment: Enrollment): boolean {
  return session.program?.programId === enrollment.programId && session.startedAt >= enrollment.startedAt;
}

/** Returns the sessions of the enrolled program since it was last started. */
export function selectProgramSessions(enrollment: Enrollment, sessions: readonly Session[]): Session[] {
  return sessions.filter((session) => belongsToEnrollment(session, enrollment));
}

/** Returns `enrollment` itself when `session` does not belong to it or was already recorded. */
export function advanceEnrollment(
  enrollment: Enrollment,
  session: ProgramSession,
  history: readonly Session[],
): Enrollment {
  if (!session.program || !belongsToEnrollment(session, enrollment)) return enrollment;
  if (enrollment.lastSessionId === session.id) return enrollment;
  const earlierSessions = selectProgramSessions(enrollment, history).filter(({ id }) => id !== session.id);
  const { factor, adjustment } = adaptDifficulty(enrollment.difficultyFactor, [...earlierSessions, session]);
  return {
    ...enrollment,
    currentDay: Math.max(enrollment.currentDay, session.program.dayIndex + 1),
    difficultyFactor: factor,
    lastSessionId: session.id,
    lastAdjustment: adjustment,
  };
}

export function createDayPlan(program: Program, day: ProgramDay, difficultyFactor: number): WorkoutPlan {
  return {
    items: scaleTargets(day.items, difficultyFactor),
    program: { programId: program.id, dayIndex: day.index },
  };
}

function getDayStatus(program: Program, sessions: readonly Session[], today: string): TodayWorkout['status'] {
  const agesInDays = new Set(sessions.map(({ localDate }) => dayjs(today).diff(localDate, 'day')));
  if (agesInDays.has(0)) return 'trainedToday';
  const needsAlternateDay = agesInDays.has(1) && program.daysPerWeek <= MAX_ALTERNATING_DAYS_PER_WEEK;
  const isWeekComplete = [...agesInDays].filter((age) => age < DAYS_PER_WEEK).length >= program.daysPerWeek;
  return needsAlternateDay || isWeekComplete ? 'restDay' : 'due';
}

/** Returns null without an enrollment, and when its program is finished or unknown. */
export function selectTodayWorkout(
  enrollment: Enrollment | null,
  sessions: readonly Session[],
  today: string,
): TodayWorkout | null {
  if (!enrollment) return null;
  const program = findProgram(enrollment.programId);
  const day = program?.days.at(enrollment.currentDay);
  if (!program || !day) return null;
  return {
    program,
    day,
    plan: createDayPlan(program, day, enrollment.difficultyFactor),
    status: getDayStatus(program, selectProgramSessions(enrollment, sessions), today),
  };
}
