import type { HealthWorkout } from '../domain/integrations/healthWorkout';

/** `denied` includes a permission that has not been requested, which Health Connect does not distinguish. */
export type HealthAccess = 'granted' | 'denied' | 'unavailable';

/** Write-only access to the device's health store. */
export interface HealthStore {
  provider: 'healthKit' | 'healthConnect';
  /** Returns the access to workouts. Calories are written only if they are permitted too. */
  getAccess(): Promise<HealthAccess>;
  /** Shows the system's permission sheet, unless the user has already answered it. */
  requestAccess(): Promise<void>;
  openAccessSettings(): Promise<void>;
  /** Replaces any workout with the same `sessionId`, so that a retry leaves one entry. */
  saveWorkout(workout: HealthWorkout): Promise<void>;
  deleteWorkout(sessionId: string): Promise<void>;
}
