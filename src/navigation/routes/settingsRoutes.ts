import { PaywallScreen } from '../../screens/pro/PaywallScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { SettingsParams } from '../params/settingsParams';
import type { RouteTable } from '../types';

export const SETTINGS_ROUTES: RouteTable<SettingsParams> = {
  Settings: { component: SettingsScreen, path: 'settings' },
  Paywall: { component: PaywallScreen, options: { animation: 'slide_from_bottom' } },
};
