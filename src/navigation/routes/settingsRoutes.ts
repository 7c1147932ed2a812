import type { SettingsParams } from '../params/settingsParams';
import type { RouteTable } from '../types';

export const SETTINGS_ROUTES: RouteTable<SettingsParams> = {};
