import type { SystemSettings } from '../../src/services/permissions';

export class FakeSystemSettings implements SystemSettings {
  openCount = 0;

  async openAppSettings(): Promise<void> {
    this.openCount += 1;
  }
}
