import type { ComponentType } from 'react';

import type { PoseFrame } from '../domain/pose/types';
import type { PermissionStatus } from './permissions';

export interface PoseCameraProps {
  position: 'front' | 'back';
  isActive: boolean;
  /** Landmarks are never mirrored, although the front camera's preview is. */
  onPoseFrame(frame: PoseFrame): void;
  onError(error: Error): void;
}

export interface CameraService {
  getPermissionStatus(): PermissionStatus;
  requestPermission(): Promise<PermissionStatus>;
  /** Fills its parent with a centre-cropped preview. */
  PoseCamera: ComponentType<PoseCameraProps>;
}
