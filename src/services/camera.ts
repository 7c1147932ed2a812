import type { ComponentType, Ref } from 'react';

import type { CameraFrame } from '../domain/cameraSet/types';
import type { PermissionStatus } from './permissions';

export interface Recording {
  /** Resolves when the file is complete, and rejects if recording fails at any time. */
  completion: Promise<void>;
  /** Does nothing once the recording has ended. */
  stopRecording(): void;
}

export interface VideoRecorder {
  /** Records without audio to `fileName` in the temporary video directory. Resolves on the first frame. */
  startRecording(fileName: string): Promise<Recording>;
}

export interface PoseCameraProps {
  position: 'front' | 'back';
  isActive: boolean;
  recorderRef?: Ref<VideoRecorder>;
  /** Landmarks are never mirrored, although the front camera's preview is. */
  onPoseFrame(frame: CameraFrame): void;
  onError(error: Error): void;
}

export interface CameraService {
  getPermissionStatus(): PermissionStatus;
  requestPermission(): Promise<PermissionStatus>;
  /** Fills its parent with a centre-cropped preview. */
  PoseCamera: ComponentType<PoseCameraProps>;
}
