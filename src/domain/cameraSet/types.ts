import type { PoseFrame } from '../pose/types';
import type { SetEvent } from '../tracking/types';

export interface CameraFrame extends PoseFrame {
  isPhoneMoving?: boolean;
}

export type FramingStatus =
  | 'phone-moving'
  | 'no-person'
  | 'too-close'
  | 'rotation-locked'
  | 'feet-hidden'
  | 'head-hidden'
  | 'off-center'
  | 'too-far'
  | 'turn-sideways'
  | 'face-camera'
  | 'ready';

export type CameraSetEvent =
  | SetEvent
  | { type: 'framing'; status: FramingStatus }
  | { type: 'countdown'; remainingSeconds: number }
  /** Counting starts, or starts again after `suspend`. */
  | { type: 'start' }
  /** The countdown or the counting stopped, and framing starts over. The count is kept. */
  | { type: 'suspend' }
  | { type: 'phone-motion'; isMoving: boolean }
  | { type: 'target-reached' }
  | { type: 'end-warning'; isActive: boolean }
  | { type: 'end' };
