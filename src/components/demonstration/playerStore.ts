import { createStore, type StoreApi } from 'zustand';

import { Demonstration } from '../../domain/demonstration/Demonstration';
import type { ExerciseId } from '../../domain/exercises/catalogue';
import type { FaultId } from '../../domain/exercises/faults';
import { createPresetViewpoints, createViewpoint, type PresetViewpoints, type Viewpoint } from './viewpoint';

interface PlayerState {
  isPlaying: boolean;
  speed: number;
  /** 0 to 1 through the loop. It changes on every frame, so components subscribe and do not select it. */
  progress: number;
  viewpoint: Viewpoint;
  defaultViewpoint: Viewpoint;
  presets: PresetViewpoints;
  /** The mistake that `defaultViewpoint` was selected for. */
  faultId?: FaultId;
  /** True once WebGL or the model has failed to load. */
  hasFailed: boolean;
}

/** Connects one canvas to its controls. */
export type PlayerStore = StoreApi<PlayerState>;

/** The first frame after a pause reports the whole pause as its duration. */
const MAX_FRAME_SECONDS = 0.1;

type PosterState = Pick<PlayerState, 'faultId' | 'progress' | 'viewpoint' | 'defaultViewpoint' | 'presets'>;

/** Returns the frame and camera angle that show `faultId`, or correct form, most clearly. */
function createPosterState(exerciseId: ExerciseId, faultId?: FaultId): PosterState {
  const demonstration = new Demonstration(exerciseId, faultId);
  const viewpoint = createViewpoint(demonstration.camera);
  return {
    faultId,
    progress: getPosterProgress(demonstration),
    viewpoint,
    defaultViewpoint: viewpoint,
    presets: createPresetViewpoints(demonstration.isSupine),
  };
}

export function createPlayerStore(exerciseId: ExerciseId, isPlaying: boolean): PlayerStore {
  return createStore<PlayerState>(() => ({
    ...createPosterState(exerciseId),
    isPlaying,
    speed: 1,
    hasFailed: false,
  }));
}

export function selectFault(store: PlayerStore, exerciseId: ExerciseId, faultId?: FaultId): void {
  if (faultId !== store.getState().faultId) store.setState(createPosterState(exerciseId, faultId));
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
