import { getAppIconName, setAlternateAppIcon, supportsAlternateIcons } from 'expo-alternate-app-icons';
import { BackHandler, Platform } from 'react-native';

import type { AppIcons } from '../../services/appearance';
import { APP_ICON_IDS, DEFAULT_APP_ICON_ID } from '../../theme/appIcons';

/** The names that app.config.ts registers. Null is the primary icon. */
const NATIVE_NAMES = {
  midnight: null,
  daylight: 'Daylight',
  cobalt: 'Cobalt',
  ember: 'Ember',
  gold: 'Gold',
} as const;

const closesAppOnChange = Platform.OS === 'android';

export const appIcons: AppIcons = {
  isAvailable: supportsAlternateIcons,
  closesAppOnChange,
  getIconId() {
    const nativeName = getAppIconName();
    return APP_ICON_IDS.find((iconId) => NATIVE_NAMES[iconId] === nativeName) ?? DEFAULT_APP_ICON_ID;
  },
  async setIcon(iconId) {
    await setAlternateAppIcon(NATIVE_NAMES[iconId]);
    // The library disables only the alias that launched the activity, so a second change from the same
    // activity would leave two launcher icons.
    if (closesAppOnChange) BackHandler.exitApp();
  },
};
