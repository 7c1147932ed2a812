import type { PoseCameraProps } from '../../src/services/camera';
import type { FakeVideoFiles } from './fakeVideoServices';

export interface BrowserCameraProps extends PoseCameraProps {
  videoFiles: FakeVideoFiles;
}
