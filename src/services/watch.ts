import type { WorkoutStatus } from './workoutStatus';

export type WatchAvailability = 'unpaired' | 'notInstalled' | 'ready';

export interface WatchState {
  /** Increases with every state. The watch ignores a state that is not newer than its last. */
  sentAtMs: number;
  /** Without a newer state by then, the watch treats the phone as disconnected and stops its sensor. */
  expiresAtMs: number;
  /** The watch taps the wrist if the state arrives before this time. It is 0 without a new rep. */
  tapExpiresAtMs: number;
  status: WorkoutStatus | null;
}

export interface HeartRateReading {
  bpm: number;
  measuredAtMs: number;
}

export interface Watch {
  getAvailability(): Promise<WatchAvailability>;
  openApp(): Promise<void>;
  /** A watch that is out of reach receives only the last state, when it returns. */
  sendState(state: WatchState): Promise<void>;
  /** Returns a function that unsubscribes. */
  onHeartRate(listener: (reading: HeartRateReading) => void): () => void;
}
