import { createAthleteFrames } from '../dev/athlete/SyntheticAthlete';
import { getExercise } from '../src/domain/exercises/catalogue';
import { SetTracker } from '../src/domain/tracking/SetTracker';

export const REST_STEP = { type: 'rest', seconds: 0.5 };

export function createRepFrames(exerciseId, repCount, { faultId, ...cameraOptions } = {}) {
  return createAthleteFrames({
    exerciseId,
    steps: [REST_STEP, { type: 'reps', repCount, faultId }, REST_STEP],
    ...cameraOptions,
  });
}

/** Returns the set's result together with every event and cue. */
export function trackSet(exerciseId, frames) {
  const tracker = new SetTracker(getExercise(exerciseId));
  const events = frames.flatMap((frame) => tracker.processFrame(frame));
  return { ...tracker.getResult(), events, cues: events.flatMap((event) => event.cue ?? []) };
}
