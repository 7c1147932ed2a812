import { create } from 'zustand';

import type { SyntheticStep } from './syntheticAthlete';

export interface CameraSource {
  source: 'synthetic' | 'webcam' | 'video';
  videoUrl: string | null;
  /** What the synthetic athlete does. Null is ten reps, or a 30-second hold. */
  steps: SyntheticStep[] | null;
  /** Synthetic frames per real frame interval. */
  playbackRate: number;
}

export const useCameraSourceStore = create<CameraSource>(() => ({
  source: 'synthetic',
  videoUrl: null,
  steps: null,
  playbackRate: 1,
}));
