import { getLocalDate } from '../domain/dates';
import { estimateCalories } from '../domain/training/calories';
import type { Session, SetRecord } from '../domain/training/session';
import { createId } from './createId';
import { getDeviceId } from './deviceStore';
import { saveSession } from './historyStore';
import { useProfileStore } from './profileStore';

/** Stores `set` as a session that ends now. */
export function saveSingleSet(
  set: Omit<SetRecord, 'id'>,
  source: Session['source'],
  durationSeconds: number,
): Promise<void> {
  const startMs = Date.now() - durationSeconds * 1000;
  return saveSession({
    id: createId(),
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date().toISOString(),
    localDate: getLocalDate(startMs),
    deviceId: getDeviceId(),
    source,
    durationSeconds,
    calories: estimateCalories([set], durationSeconds, useProfileStore.getState().weightKg),
    sets: [{ ...set, id: createId() }],
  });
}
