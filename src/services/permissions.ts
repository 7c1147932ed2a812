export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface SystemSettings {
  openAppSettings(): Promise<void>;
}
