import { z } from 'zod';

import { createUpdatedAt } from '../domain/dates';
import { routineSchema, routineTombstoneSchema, type Routine } from '../domain/training/plan';
import { createPersistedStore } from './persistence/createPersistedStore';

const routineStateSchema = z.object({
  routines: z.array(routineSchema),
  tombstones: z.array(routineTombstoneSchema),
});

export const useRoutineStore = createPersistedStore('routines', routineStateSchema, {
  routines: [],
  tombstones: [],
});

/** Adds, edits or restores the routine with this id. */
export function saveRoutine(routine: Omit<Routine, 'updatedAt'>): Promise<void> {
  const { routines, tombstones } = useRoutineStore.getState();
  const previousRecord = [...routines, ...tombstones].find(({ id }) => id === routine.id);
  const updatedAt = createUpdatedAt(Date.now(), previousRecord?.updatedAt);
  return useRoutineStore.saveState({
    routines: [
      ...routines.filter(({ id }) => id !== routine.id),
      routineSchema.parse({ ...routine, updatedAt }),
    ],
    tombstones: tombstones.filter(({ id }) => id !== routine.id),
  });
}

export function deleteRoutine(routine: Routine): Promise<void> {
  const { routines, tombstones } = useRoutineStore.getState();
  return useRoutineStore.saveState({
    routines: routines.filter(({ id }) => id !== routine.id),
    tombstones: [
      ...tombstones.filter(({ id }) => id !== routine.id),
      { id: routine.id, updatedAt: createUpdatedAt(Date.now(), routine.updatedAt) },
    ],
  });
}
