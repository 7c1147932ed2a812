import type { CameraService } from '../../src/services/camera';
import type { PermissionStatus } from '../../src/services/permissions';

export class FakeCamera implements CameraService {
  permissionStatus: PermissionStatus = 'granted';

  constructor(readonly PoseCamera: CameraService['PoseCamera']) {}

  getPermissionStatus(): PermissionStatus {
    return this.permissionStatus;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permissionStatus === 'undetermined') this.permissionStatus = 'granted';
    return this.permissionStatus;
  }
}
