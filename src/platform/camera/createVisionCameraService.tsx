import { useCallback, useImperativeHandle, useMemo, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Camera, CommonResolutions, useVideoOutput, VisionCamera } from 'react-native-vision-camera';

import type { PoseFrame } from '../../domain/pose/types';
import type { CameraService, PoseCameraProps } from '../../services/camera';
import type { PermissionStatus } from '../../services/permissions';
import { PoseModelCache } from './PoseModelCache';
import { startRecording } from './startRecording';
import { useDeviceMotion } from './useDeviceMotion';
import { usePoseFrameOutput } from './usePoseFrameOutput';

function getPermissionStatus(): PermissionStatus {
  const status = VisionCamera.cameraPermissionStatus;
  if (status === 'authorized') return 'granted';
  return status === 'not-determined' ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<PermissionStatus> {
  return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
}

export function createVisionCameraService(): CameraService {
  const modelCache = new PoseModelCache();

  function VisionPoseCamera(props: PoseCameraProps): ReactElement {
    const { position, isActive, recorderRef, onPoseFrame, onError } = props;
    const readMotion = useDeviceMotion({ position, isActive });
    const deliverFrame = useCallback(
      (frame: PoseFrame) => onPoseFrame({ ...frame, ...readMotion() }),
      [onPoseFrame, readMotion],
    );
    // With `auto`, iOS does not report whether it has mirrored the front camera's buffers.
    const isOutputMirrored = Platform.OS === 'ios' && position === 'front';
    const frameOutput = usePoseFrameOutput(modelCache, {
      isOutputMirrored,
      onPoseFrame: deliverFrame,
      onError,
    });
    const videoOutput = useVideoOutput({
      targetResolution: CommonResolutions.HD_16_9,
      enableAudio: false,
      fileType: 'mp4',
    });
    // Each render of `Camera` sets the orientation of every output again, also during a recording.
    const outputs = useMemo(() => [frameOutput, videoOutput], [frameOutput, videoOutput]);
    useImperativeHandle(recorderRef, () => ({
      startRecording: (fileName) => startRecording(videoOutput, fileName),
    }));

    return (
      <Camera
        style={StyleSheet.absoluteFill}
        device={position}
        isActive={isActive}
        outputs={outputs}
        mirrorMode={isOutputMirrored ? 'on' : 'auto'}
        orientationSource="interface"
        resizeMode="cover"
        onError={onError}
      />
    );
  }

  return { getPermissionStatus, requestPermission, PoseCamera: VisionPoseCamera };
}
