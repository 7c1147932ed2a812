import type { ComponentType } from 'react';

import type { CameraService } from './camera';
import type { Haptics, ScreenReader, ScreenWakeLock } from './feedback';
import type { Push } from './push';
import type { PhotoLibrary, VideoExporter, VideoFiles, VideoPlayerProps } from './setVideo';
import type { SpeechQueue } from './SpeechQueue';

export interface CameraSetServices {
  camera: CameraService;
  speechQueue: SpeechQueue;
  screenReader: ScreenReader;
  haptics: Haptics;
  screenWakeLock: ScreenWakeLock;
  push: Push;
  videoFiles: VideoFiles;
  videoExporter: VideoExporter;
  photoLibrary: PhotoLibrary;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
