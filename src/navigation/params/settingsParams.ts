export type SettingsParams = {
  Settings: undefined;
  Licenses: undefined;
  Paywall: undefined;
};
