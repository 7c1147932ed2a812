import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

export function resizeWindow(size) {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), ...size } }));
}
