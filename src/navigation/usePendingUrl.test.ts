import { act, renderHook } from '@testing-library/react-native';
import { addEventListener } from 'expo-linking';

import { usePendingUrl } from './usePendingUrl';

jest.mock('expo-linking', () => ({
  getLinkingURL: () => 'formcue://programs',
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

test('holds the launch URL', () => {
  const { result } = renderHook(() => usePendingUrl(true));

  expect(result.current.pendingUrl).toBe('formcue://programs');
});

test('a link opened while waiting replaces the launch URL', () => {
  const { result } = renderHook(() => usePendingUrl(true));
  const [, notifyUrl] = addEventListener.mock.lastCall;

  act(() => notifyUrl({ url: 'formcue://invite/abc' }));

  expect(result.current.pendingUrl).toBe('formcue://invite/abc');
});
