import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '../../services/feedback';

export const systemScreenReader: ScreenReader = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  announceText: (text, options) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: options?.isQueued ?? false }),
};
