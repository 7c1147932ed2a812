import { getLocalDate } from '../../src/domain/dates';
import { EMPTY_SNAPSHOT } from '../../src/domain/sync/snapshot';
import { serializeSnapshot } from '../../src/domain/sync/snapshotFile';
import type { Session } from '../../src/domain/training/session';
import type { PlatformCloud } from '../../src/services/platformCloud';
import { createId } from '../../src/store/createId';
import { getDeviceFileName } from '../../src/store/integrations/cloudFiles';

const DURATION_SECONDS = 120;

/** Writes the file of a new device that has just logged one set of push-ups. */
export function uploadFromOtherDevice(cloud: PlatformCloud): Promise<void> {
  const startMs = Date.now() - DURATION_SECONDS * 1000;
  const session: Session = {
    id: createId(),
    deviceId: createId(),
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date().toISOString(),
    updatedAt: new Date().toISOString(),
    localDate: getLocalDate(startMs),
    source: 'manual',
    durationSeconds: DURATION_SECONDS,
    calories: 9,
    sets: [
      {
        id: createId(),
        exerciseId: 'push-up',
        reps: 15,
        seconds: 0,
        weightKg: null,
        formScore: null,
        cues: [],
      },
    ],
  };
  return cloud.writeFile(
    getDeviceFileName(session.deviceId),
    serializeSnapshot({ ...EMPTY_SNAPSHOT, sessions: [session] }),
  );
}
