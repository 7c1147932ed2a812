import { getExercise, type ExerciseId } from '../../src/domain/exercises/catalogue';
import { calculateSum } from '../../src/domain/math';
import { addVectors, subtractVectors } from '../../src/domain/pose/geometry';
import type { PoseFrame, Vector3 } from '../../src/domain/pose/types';
import { createClip, type AthleteStep, type Clip } from './athleteSteps';
import { VirtualCamera, type CameraSetup } from './VirtualCamera';

export type { AthleteStep };

/** `view` and `orientation` default to the exercise's recommended placement. */
export interface AthleteOptions extends Partial<CameraSetup> {
  exerciseId: ExerciseId;
  steps: readonly AthleteStep[];
}

export const FRAME_INTERVAL_MS = 1000 / 30;
/** The time taken to move from the last pose of one step into the next step. */
const TRANSITION_SECONDS = 0.4;
/** The times at which each clip is sampled to frame it. They span the longest demonstration loop. */
const FRAMING_TIMES = Array.from({ length: 45 }, (_, index) => index * 0.2);

function sampleClip(clip: Clip): Vector3[][] {
  return FRAMING_TIMES.filter((seconds) => seconds <= clip.durationSeconds)
    .map((seconds) => clip.getLandmarks(seconds))
    .filter((landmarks) => landmarks !== null);
}

/** Returns `clip` with the gap between its first pose and the last pose of `previousClip` faded out. */
function blendFromClip(clip: Clip, previousClip: Clip): Clip {
  const from = previousClip.getLandmarks(previousClip.durationSeconds);
  const to = clip.getLandmarks(0);
  if (!from || !to) return clip;
  const offsets = from.map((point, index) => subtractVectors(point, to[index]));
  return {
    durationSeconds: clip.durationSeconds,
    getLandmarks(seconds) {
      const weight = Math.max(0, 1 - seconds / TRANSITION_SECONDS);
      return (
        clip.getLandmarks(seconds)?.map((point, index) => addVectors(point, offsets[index], weight)) ?? null
      );
    },
  };
}

/** Performs `steps` with the exercise's 3D demonstration, as a phone's pose estimator would report them. */
export class SyntheticAthlete {
  readonly frameCount: number;
  private readonly clips: Clip[];
  private readonly camera: VirtualCamera;

  constructor({ exerciseId, steps, view, orientation, isMirrored = false }: AthleteOptions) {
    if (steps.length === 0) throw new RangeError('steps must have at least 1 element, got 0');
    const { placement } = getExercise(exerciseId);
    const setup = {
      view: view ?? placement.view,
      orientation: orientation ?? placement.orientation,
      isMirrored,
    };
    const clips = steps.map((step) => createClip(exerciseId, step));
    const durationMs = 1000 * calculateSum(clips.map((clip) => clip.durationSeconds));

    this.frameCount = Math.round(durationMs / FRAME_INTERVAL_MS);
    this.clips = clips.map((clip, index) => (index === 0 ? clip : blendFromClip(clip, clips[index - 1])));
    this.camera = new VirtualCamera(setup, clips.flatMap(sampleClip));
  }

  /** From `frameCount` on, time continues and the athlete keeps the last pose. */
  getFrame(index: number): PoseFrame {
    const timestampMs = index * FRAME_INTERVAL_MS;
    const landmarks = this.getLandmarks(timestampMs / 1000);
    const { imageWidth, imageHeight } = this.camera;
    return {
      timestampMs,
      imageWidth,
      imageHeight,
      pose: landmarks && this.camera.projectLandmarks(landmarks),
    };
  }

  private getLandmarks(seconds: number): Vector3[] | null {
    let clipSeconds = seconds;
    for (const clip of this.clips) {
      if (clipSeconds < clip.durationSeconds) return clip.getLandmarks(clipSeconds);
      clipSeconds -= clip.durationSeconds;
    }
    const lastClip = this.clips[this.clips.length - 1];
    return lastClip.getLandmarks(lastClip.durationSeconds);
  }
}

export function createAthleteFrames(options: AthleteOptions): PoseFrame[] {
  const athlete = new SyntheticAthlete(options);
  return Array.from({ length: athlete.frameCount }, (_, index) => athlete.getFrame(index));
}
