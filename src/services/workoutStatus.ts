export interface RestStatus {
  title: string;
  /** Names the next exercise. */
  subtitle: string;
  startsAtMs: number;
  endsAtMs: number;
}

/**
 * What the watch and the lock screen show, already translated. The watch apps decode it in
 * targets/watch/WatchState.swift and targets/wear's WatchState.kt.
 */
export interface WorkoutStatus {
  /** The exercise. */
  title: string;
  /** "Set 2 of 3", or "Paused". */
  subtitle: string;
  count: string;
  /** "of 12 reps". */
  countLabel: string;
  /** `subtitle` and the count on one line. */
  summary: string;
  /** The count's share of the target, 0 to 1. Absent for a set without a target. */
  progress?: number;
  /**
   * Shown until `endsAtMs`. The other fields then describe the next set, so that a display moves on by
   * itself while the app is suspended.
   */
  rest?: RestStatus;
}
