import { z } from 'zod';

import { createUpdatedAt } from '../domain/dates';
import type { ProgramSession } from '../domain/training/difficulty';
import { advanceEnrollment } from '../domain/training/enrollment';
import { enrollmentSchema, type Enrollment } from '../domain/training/plan';
import { useHistoryStore } from './historyStore';
import { createPersistedStore } from './persistence/createPersistedStore';

const enrollmentStateSchema = z.object({
  enrollment: enrollmentSchema.nullable(),
  /** Null until a day is trained, so that a new device's quiz result never replaces a backup's program. */
  updatedAt: z.iso.datetime().nullable(),
});

export const useEnrollmentStore = createPersistedStore('enrollment', enrollmentStateSchema, {
  enrollment: null,
  updatedAt: null,
});

function saveEnrollment(enrollment: Enrollment | null): Promise<void> {
  const updatedAt = createUpdatedAt(Date.now(), useEnrollmentStore.getState().updatedAt);
  return useEnrollmentStore.saveState({ enrollment, updatedAt });
}

/** Starts `programId` from its first day, replacing any enrollment. */
export function enrollInProgram(programId: string): Promise<void> {
  const enrollment = { programId, currentDay: 0, difficultyFactor: 1, startedAt: new Date().toISOString() };
  const isNewDevice = useEnrollmentStore.getState().updatedAt === null;
  return isNewDevice ? useEnrollmentStore.saveState({ enrollment }) : saveEnrollment(enrollment);
}

export function leaveProgram(): Promise<void> {
  return saveEnrollment(null);
}

/** Advances the program and adapts its difficulty. A repeated call, or another session, changes nothing. */
export async function recordProgramSession(session: ProgramSession): Promise<void> {
  const { enrollment } = useEnrollmentStore.getState();
  if (!enrollment) return;
  const nextEnrollment = advanceEnrollment(enrollment, session, useHistoryStore.getState().sessions);
  if (nextEnrollment !== enrollment) await saveEnrollment(nextEnrollment);
}
