import { create } from 'zustand';

import type { ExerciseId } from '../domain/exercises/catalogue';

interface LiveSetStatus {
  exerciseId: ExerciseId;
  /** Reps, or whole seconds for a hold. */
  count: number;
  /** False during framing and the countdown. */
  isRunning: boolean;
}

/** The camera set on screen, for observers outside it. `liveSet` is null when there is none. */
export const useLiveSetStore = create<{ liveSet: LiveSetStatus | null }>(() => ({ liveSet: null }));
