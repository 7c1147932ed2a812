/* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate each screen at launch. */
import type { SettingsParams } from '../params/settingsParams';
import type { RouteTable } from '../types';

export const SETTINGS_ROUTES: RouteTable<SettingsParams> = {
  Settings: {
    getComponent: () => require('../../screens/settings/SettingsScreen').SettingsScreen,
    path: 'settings',
  },
  Licenses: { getComponent: () => require('../../screens/settings/LicensesScreen').LicensesScreen },
  Paywall: {
    getComponent: () => require('../../screens/pro/PaywallScreen').PaywallScreen,
    options: { animation: 'slide_from_bottom' },
  },
};
