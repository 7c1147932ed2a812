import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootParams } from './types';

/** Navigates from outside a screen, such as from a notification handler. */
export const navigationRef = createNavigationContainerRef<RootParams>();
