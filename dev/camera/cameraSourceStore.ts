import { create } from 'zustand';

import type { AthleteStep } from '../athlete/SyntheticAthlete';

interface CameraSource {
  source: 'synthetic' | 'webcam' | 'video';
  videoUrl: string | null;
  /** What the synthetic athlete does once counting starts. Null is the set's target, with a few faults. */
  steps: AthleteStep[] | null;
  /** Synthetic frames per real frame interval. */
  playbackRate: number;
  /** Stops frames after the last step, so that the set stays open, and marks the canvas `data-frozen`. */
  freezesAtEnd: boolean;
  isPhoneMoving: boolean;
  failsToStart: boolean;
}

export const useCameraSourceStore = create<CameraSource>(() => ({
  source: 'synthetic',
  videoUrl: null,
  steps: null,
  playbackRate: 1,
  freezesAtEnd: false,
  isPhoneMoving: false,
  failsToStart: false,
}));
