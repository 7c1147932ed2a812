export type SettingsParams = {
  Settings: undefined;
  Paywall: undefined;
};
