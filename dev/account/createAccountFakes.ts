import type {
  AccountServices,
  Clipboard,
  FilePicker,
  MessageSharing,
  NetworkMonitor,
  PickedFile,
  TokenStorage,
} from '../../src/services/accountServices';
import { ListenerSet } from '../fakes/ListenerSet';
import { FakeApi } from './fakeApi/FakeApi';

class FakeTokenStorage implements TokenStorage {
  token: string | null = null;

  async readToken(): Promise<string | null> {
    return this.token;
  }

  async saveToken(token: string): Promise<void> {
    this.token = token;
  }

  async deleteToken(): Promise<void> {
    this.token = null;
  }
}

class FakeNetwork implements NetworkMonitor {
  private isOnline = true;
  private readonly listeners = new ListenerSet<boolean>();

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.emitEvent(isOnline);
  }

  subscribeToConnectivity(onChange: (isOnline: boolean) => void): () => void {
    onChange(this.isOnline);
    return this.listeners.addListener(onChange);
  }
}

class FakeClipboard implements Clipboard {
  text = '';

  async readText(): Promise<string> {
    return this.text;
  }

  async writeText(text: string): Promise<void> {
    this.text = text;
  }
}

class FakeMessageSharing implements MessageSharing {
  readonly sharedMessages: string[] = [];

  async shareMessage(message: string): Promise<void> {
    this.sharedMessages.push(message);
  }
}

class FakeFilePicker implements FilePicker {
  file: PickedFile | null = null;

  async pickFile(): Promise<PickedFile | null> {
    return this.file;
  }
}

export async function calculateSha256(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export interface AccountFakes extends AccountServices {
  apiTransport: FakeApi;
  tokenStorage: FakeTokenStorage;
  network: FakeNetwork;
  clipboard: FakeClipboard;
  messageSharing: FakeMessageSharing;
  filePicker: FakeFilePicker;
}

export function createAccountFakes(): AccountFakes {
  return {
    apiTransport: new FakeApi(),
    tokenStorage: new FakeTokenStorage(),
    network: new FakeNetwork(),
    clipboard: new FakeClipboard(),
    messageSharing: new FakeMessageSharing(),
    filePicker: new FakeFilePicker(),
    calculateSha256,
  };
}
