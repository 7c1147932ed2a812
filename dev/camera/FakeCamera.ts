import { useEffect, useImperativeHandle } from 'react';

import type { CameraFrame } from '../../src/domain/cameraSet/types';
import type { CameraService, PoseCameraProps, Recording } from '../../src/services/camera';
import type { PermissionStatus } from '../../src/services/permissions';
import type { FakeVideoFiles } from './fakeVideoServices';

function createPoseCamera(camera: FakeCamera): CameraService['PoseCamera'] {
  return function FakePoseCamera(props: PoseCameraProps) {
    useImperativeHandle(props.recorderRef, () => camera);
    useEffect(() => camera.attachView(props), [props]);
    return null;
  };
}

/** A camera without a picture, whose frames a test delivers. The browser replaces its `PoseCamera`. */
export class FakeCamera implements CameraService {
  permissionStatus: PermissionStatus = 'granted';
  /** Makes a recording fail when it starts, or when its file is completed. */
  recordingFailure: 'start' | 'completion' | null = null;
  PoseCamera = createPoseCamera(this);
  private viewProps: PoseCameraProps | null = null;

  constructor(private readonly videoFiles: FakeVideoFiles) {}

  getPermissionStatus(): PermissionStatus {
    return this.permissionStatus;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permissionStatus === 'undetermined') this.permissionStatus = 'granted';
    return this.permissionStatus;
  }

  attachView(props: PoseCameraProps): () => void {
    this.viewProps = props;
    return () => {
      this.viewProps = null;
    };
  }

  deliverFrame(frame: CameraFrame): void {
    if (this.viewProps?.isActive) this.viewProps.onPoseFrame(frame);
  }

  reportError(error: Error): void {
    this.viewProps?.onError(error);
  }

  async startRecording(fileName: string): Promise<Recording> {
    const storageError = new Error(`Storage is full, fileName=${fileName}`);
    if (this.recordingFailure === 'start') throw storageError;
    const recording = this.videoFiles.startRecording(fileName);
    if (this.recordingFailure === null) return recording;
    return { ...recording, completion: recording.completion.then(() => Promise.reject(storageError)) };
  }
}
