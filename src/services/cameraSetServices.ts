import type { CameraService } from './camera';
import type { Haptics, Speech } from './feedback';

export interface CameraSetServices {
  camera: CameraService;
  speech: Speech;
  haptics: Haptics;
}
