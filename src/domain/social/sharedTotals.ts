import { z } from 'zod';

import { addDays } from '../progress/calendar';
import { calculateTotals } from '../progress/totals';
import type { Session, SessionTombstone } from '../training/session';

/** The server keeps totals for this long. */
const RETENTION_DAY_COUNT = 45;

/** The only workout data sent to the server, apart from a backup. */
export const sharedTotalSchema = z.object({
  deviceId: z.string(),
  date: z.iso.date(),
  reps: z.int(),
  minutes: z.int(),
  calories: z.int(),
});

export type SharedTotal = z.infer<typeof sharedTotalSchema>;

type TotalKey = Pick<SharedTotal, 'deviceId' | 'date'>;

interface TotalsSource {
  sessions: readonly Session[];
  tombstones: readonly SessionTombstone[];
  uploadedTotals: readonly SharedTotal[];
  ownDeviceId: string;
  today: string;
}

/** Returns the last item for each device and date that the server retains. */
export function selectRetainedTotals<Item extends TotalKey>(items: readonly Item[], today: string): Item[] {
  const firstDate = addDays(today, -RETENTION_DAY_COUNT);
  const retainedItems = items.filter(({ date }) => date >= firstDate && date <= today);
  return [...new Map(retainedItems.map((item) => [`${item.deviceId}/${item.date}`, item])).values()];
}

function isSameTotal(a: SharedTotal, b: SharedTotal): boolean {
  return (['deviceId', 'date', 'reps', 'minutes', 'calories'] as const).every((key) => a[key] === b[key]);
}

/** Returns the totals that differ from `uploadedTotals`. A day that has lost its sessions gets zeros. */
export function calculateChangedTotals(source: TotalsSource): SharedTotal[] {
  const { tombstones, uploadedTotals, ownDeviceId, today } = source;
  const firstDate = addDays(today, -RETENTION_DAY_COUNT);
  const sessions = source.sessions.filter(({ localDate }) => localDate >= firstDate);
  const keys: TotalKey[] = [
    ...sessions.map(({ deviceId, localDate }) => ({ deviceId, date: localDate })),
    ...tombstones.map(({ localDate }) => ({ deviceId: ownDeviceId, date: localDate })),
    ...uploadedTotals,
  ];
  return selectRetainedTotals(keys, today)
    .map(({ deviceId, date }) => {
      const { reps, durationSeconds, calories } = calculateTotals(
        sessions.filter((session) => session.deviceId === deviceId && session.localDate === date),
      );
      return {
        deviceId,
        date,
        reps,
        minutes: Math.round(durationSeconds / 60),
        calories: Math.round(calories),
      };
    })
    .filter((total) => !uploadedTotals.some((uploadedTotal) => isSameTotal(total, uploadedTotal)));
}
