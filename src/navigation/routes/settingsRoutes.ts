import { PaywallScreen } from '../../screens/pro/PaywallScreen';
import { LicensesScreen } from '../../screens/settings/LicensesScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { SettingsParams } from '../params/settingsParams';
import type { RouteTable } from '../types';

export const SETTINGS_ROUTES: RouteTable<SettingsParams> = {
  Settings: { component: SettingsScreen, path: 'settings' },
  Licenses: { component: LicensesScreen },
  Paywall: { component: PaywallScreen, options: { animation: 'slide_from_bottom' } },
};
