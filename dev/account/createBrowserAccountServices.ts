import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { signIn } from '../../src/api/authentication';
import type { AccountServices, PickedFile } from '../../src/services/accountServices';
import { hideToast, showToast } from '../../src/store/toastStore';
import { exposeToTests } from '../exposeToTests';
import { calculateSha256 } from './createAccountFakes';
import { seedSampleUsers } from './fakeApi/sampleUsers';
import { getDevServerUrl } from './getDevServerUrl';
import { SelectableTransport } from './SelectableTransport';
import { signInAsSampleUser } from './signInAsSampleUser';

const TOKEN_KEY = 'formcue.token';
/** A Playwright test stores the URL of its own server under this key. */
const API_URL_KEY = 'formcue.apiUrl';

function subscribeToConnectivity(onChange: (isOnline: boolean) => void): () => void {
  const controller = new AbortController();
  for (const eventType of ['online', 'offline'])
    window.addEventListener(eventType, () => onChange(navigator.onLine), { signal: controller.signal });
  onChange(navigator.onLine);
  return () => controller.abort();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

export function createBrowserAccountServices(): AccountServices {
  exposeToTests({ account: { signIn, signInAsSampleUser, seedSampleUsers, hideToast } });
  return {
    apiTransport: new SelectableTransport(
      localStorage.getItem(API_URL_KEY) ?? getDevServerUrl(location.host),
    ),
    tokenStorage: {
      readToken: async () => localStorage.getItem(TOKEN_KEY),
      saveToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    network: { subscribeToConnectivity },
    clipboard: {
      readText: () => getStringAsync().catch(() => ''),
      writeText: async (text) => void (await setStringAsync(text)),
    },
    // The preview has no share sheet, so it shows what a phone would share.
    messageSharing: { shareMessage: async (message) => showToast({ message }) },
    filePicker: { pickFile },
    calculateSha256,
  };
}
