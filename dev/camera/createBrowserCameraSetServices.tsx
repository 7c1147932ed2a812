import type { ReactElement } from 'react';

import { ExpoVideoPlayer } from '../../src/platform/setVideo/ExpoVideoPlayer';
import { systemSpeech } from '../../src/platform/speech/systemSpeech';
import type { PoseCameraProps } from '../../src/services/camera';
import { recordHeartRate } from '../../src/store/heartRateStore';
import { exposeToTests } from '../exposeToTests';
import { useCameraSourceStore } from './cameraSourceStore';
import { createCameraSetFakes, type CameraSetFakes } from './createCameraSetFakes';
import { SyntheticPoseCamera } from './SyntheticPoseCamera';
import { WebcamPoseCamera } from './WebcamPoseCamera';

export function createBrowserCameraSetServices(): CameraSetFakes {
  const fakes = createCameraSetFakes(systemSpeech);

  fakes.camera.PoseCamera = function BrowserPoseCamera(props: PoseCameraProps): ReactElement {
    const { source, videoUrl, failsToStart } = useCameraSourceStore();
    if (failsToStart) throw new Error('The camera failed to start, because failsToStart is true');
    if (source === 'synthetic') return <SyntheticPoseCamera {...props} videoFiles={fakes.videoFiles} />;
    return (
      <WebcamPoseCamera
        {...props}
        videoFiles={fakes.videoFiles}
        videoUrl={source === 'video' ? videoUrl : null}
      />
    );
  };

  exposeToTests({ useCameraSourceStore, recordHeartRate });
  return { ...fakes, VideoPlayer: ExpoVideoPlayer };
}
