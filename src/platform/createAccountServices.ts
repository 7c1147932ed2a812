import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { File } from 'expo-file-system';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { Share } from 'react-native';

import type { AccountServices, PickedFile } from '../services/accountServices';
import { createHttpTransport } from './account/createHttpTransport';

const TOKEN_KEY = 'sessionToken';
/** Readable when iOS launches the app behind the lock screen, and never copied to another device. */
const TOKEN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function subscribeToConnectivity(onChange: (isOnline: boolean) => void): () => void {
  let hasReported = false;
  function reportState(state: NetworkState): void {
    hasReported = true;
    onChange(state.isConnected !== false);
  }
  // On iOS this reading can take 5 s, by which time an event may have replaced it.
  void getNetworkStateAsync().then((state) => {
    if (!hasReported) reportState(state);
  });
  const subscription = addNetworkStateListener(reportState);
  return () => subscription.remove();
}

/** Accepts every type, because file providers label JSON inconsistently. */
async function pickFile(): Promise<PickedFile | null> {
  const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
  return file && { sizeBytes: file.size, readText: () => file.text() };
}

export function createAccountServices(): AccountServices {
  return {
    // app.config.ts refuses to configure a release without this URL.
    apiTransport: createHttpTransport(process.env.EXPO_PUBLIC_API_URL ?? ''),
    tokenStorage: {
      readToken: () => SecureStore.getItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
      saveToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, TOKEN_OPTIONS),
      deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
    },
    network: { subscribeToConnectivity },
    clipboard: {
      readText: () => getStringAsync(),
      writeText: async (text) => void (await setStringAsync(text)),
    },
    // expo-sharing accepts only file URLs.
    messageSharing: { shareMessage: async (message) => void (await Share.share({ message })) },
    filePicker: { pickFile },
    calculateSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  };
}
