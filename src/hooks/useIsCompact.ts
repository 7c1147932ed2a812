import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_WIDTH = 375;

/** True on a small phone, and on any window that large text makes equally narrow. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_MIN_WIDTH;
}
