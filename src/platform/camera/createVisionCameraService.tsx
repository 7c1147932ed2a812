import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, VisionCamera } from 'react-native-vision-camera';

import type { CameraService, PoseCameraProps } from '../../services/camera';
import type { PermissionStatus } from '../../services/permissions';
import { PoseModelCache } from './PoseModelCache';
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
    const frameOutput = usePoseFrameOutput(modelCache, props);
    return (
      <Camera
        style={StyleSheet.absoluteFill}
        device={props.position}
        isActive={props.isActive}
        outputs={[frameOutput]}
        orientationSource="interface"
        resizeMode="cover"
        onError={props.onError}
      />
    );
  }

  return { getPermissionStatus, requestPermission, PoseCamera: VisionPoseCamera };
}
