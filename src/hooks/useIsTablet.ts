import { useWindowDimensions } from 'react-native';

import { TABLET_MIN_WIDTH } from '../theme/tokens';

/** A phone in landscape can be as wide as a tablet, but never this tall. */
const TABLET_MIN_HEIGHT = 500;

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= TABLET_MIN_WIDTH && height >= TABLET_MIN_HEIGHT;
}
