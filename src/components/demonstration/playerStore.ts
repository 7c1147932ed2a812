import { createStore, type StoreApi } from 'zustand';

import { Demonstration } from '../../domain/demonstration/Demonstration';
import type { ExerciseId } from '../../domain/exercises/catalogue';
import { createViewpoint, type Viewpoint } from './viewpoint';

export interface PlayerState {
  isPlaying: boolean;
  speed: number;
  /** 0 to 1 through the loop. It changes on every frame, so components subscribe and do not select it. */
  progress: number;
  viewpoint: Viewpoint;
  /** True once WebGL or the model has failed to load. */
  hasFailed: boolean;
}

/** Connects one canvas to its controls. */
export type PlayerStore = StoreApi<PlayerState>;

/** The first frame after a pause reports the whole pause as its duration. */
const MAX_FRAME_SECONDS = 0.1;

export function createPlayerStore(exerciseId: ExerciseId, isPlaying: boolean): PlayerStore {
  const demonstration = new Demonstration(exerciseId);
  return createStore<PlayerState>(() => ({
    isPlaying,
    speed: 1,
    progress: getPosterProgress(demonstration),
    viewpoint: createViewpoint(demonstration.camera),
    hasFailed: false,
  }));
}

export function getPosterProgress({ posterSeconds, durationSeconds }: Demonstration): number {
  return posterSeconds / durationSeconds;
}

export function advancePlayback(store: PlayerStore, frameSeconds: number, loopSeconds: number): void {
  const { isPlaying, speed, progress } = store.getState();
  if (!isPlaying) return;
  store.setState({
    progress: (progress + (Math.min(frameSeconds, MAX_FRAME_SECONDS) * speed) / loopSeconds) % 1,
  });
}
