/** Runs the adapters on the libraries' own JavaScript, over mocks of their native modules. */
import ExpoNetwork from 'expo-network/build/ExpoNetwork';
import ExpoSecureStore from 'expo-secure-store/build/ExpoSecureStore';

import { createAccountServices } from './createAccountServices';

jest.mock('expo-network/build/ExpoNetwork', () => ({
  getNetworkStateAsync: jest.fn(),
  addListener: jest.fn(),
}));
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setValueWithKeyAsync: jest.fn(),
}));

test('stores the token for this device only', async () => {
  await createAccountServices().tokenStorage.saveToken('secret');

  expect(ExpoSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith('secret', 'sessionToken', {
    keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

describe('connectivity', () => {
  let onChange;

  beforeEach(() => {
    onChange = jest.fn();
    ExpoNetwork.getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  });

  test('reports the state at launch', async () => {
    createAccountServices().network.subscribeToConnectivity(onChange);

    await new Promise(setImmediate);

    expect(onChange.mock.calls).toEqual([[false]]);
  });

  test('a slow initial reading does not replace a later event', async () => {
    createAccountServices().network.subscribeToConnectivity(onChange);
    const [, emitState] = ExpoNetwork.addListener.mock.lastCall;

    emitState({ isConnected: true });
    await new Promise(setImmediate);

    expect(onChange.mock.calls).toEqual([[true]]);
  });
});
