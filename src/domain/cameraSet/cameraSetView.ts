import type { Cue, RepRecord } from '../tracking/types';
import type { CameraSetEvent, FramingStatus } from './types';

export type Banner =
  | Cue
  | { kind: 'framing'; status: FramingStatus }
  | { kind: 'phone-moving' | 'hold-paused' | 'target-reached' | 'end-warning' };

/** What the Camera Set screen shows. It changes on events only, never per frame. */
export interface CameraSetView {
  stage: 'framing' | 'countdown' | 'running';
  countdownSeconds: number;
  /** Reps, or whole seconds for a hold. */
  count: number;
  /** Counted and partial reps, in order. */
  reps: RepRecord[];
  banner: Banner | null;
}

type ViewAction = CameraSetEvent | { type: 'hide-banner' };

export const INITIAL_VIEW: CameraSetView = {
  stage: 'framing',
  countdownSeconds: 0,
  count: 0,
  reps: [],
  banner: null,
};

/** Stays true while a set with a count is framed again after a pause. */
export function hasSetStarted({ stage, count }: CameraSetView): boolean {
  return stage === 'running' || count > 0;
}

/** Other banners stay until the state that they describe ends. */
export function isTransientBanner({ kind }: Banner): boolean {
  return kind === 'fault' || kind === 'praise' || kind === 'out-of-view' || kind === 'target-reached';
}

function toggleBanner(view: CameraSetView, banner: Banner, isShown: boolean): CameraSetView {
  if (isShown) return { ...view, banner };
  return view.banner?.kind === banner.kind ? { ...view, banner: null } : view;
}

export function reduceCameraSetView(view: CameraSetView, action: ViewAction): CameraSetView {
  switch (action.type) {
    case 'framing':
      return { ...view, banner: { kind: 'framing', status: action.status } };
    case 'countdown':
      return {
        ...view,
        stage: 'countdown',
        countdownSeconds: action.remainingSeconds,
        banner: { kind: 'framing', status: 'ready' },
      };
    case 'start':
      return { ...view, stage: 'running', banner: null };
    case 'suspend':
      return { ...view, stage: 'framing', banner: null };
    case 'rep':
      return { ...view, count: action.repCount, reps: [...view.reps, action.rep] };
    case 'partial-rep':
      return { ...view, reps: [...view.reps, action.rep] };
    case 'hold-tick':
      return { ...view, count: action.holdSeconds };
    case 'cue':
      return view.banner?.kind === 'end-warning' ? view : { ...view, banner: action.cue };
    case 'target-reached':
      return { ...view, banner: { kind: 'target-reached' } };
    case 'hold-state':
      return toggleBanner(view, { kind: 'hold-paused' }, !action.isRunning);
    case 'phone-motion':
      return toggleBanner(view, { kind: 'phone-moving' }, action.isMoving);
    case 'end-warning':
      return toggleBanner(view, { kind: 'end-warning' }, action.isActive);
    case 'hide-banner':
    case 'end':
      return { ...view, banner: null };
  }
}
