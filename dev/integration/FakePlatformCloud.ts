import { createStore } from 'zustand';

import { CloudError, type CloudFile, type PlatformCloud } from '../../src/services/platformCloud';
import type { KeyValueStorage } from '../../src/services/storage';
import { FakeStorage } from '../fakes/FakeStorage';

export const CLOUD_MODES = [
  'ready',
  'signedOut',
  'full',
  'notDownloaded',
  'unreachable',
  'unavailable',
] as const;
type CloudMode = (typeof CLOUD_MODES)[number];

interface StoredFile {
  text: string;
  modifiedAtMs: number;
}

/** Two instances with the same `fileStorage` act as two devices of one cloud account. */
export class FakePlatformCloud implements PlatformCloud {
  provider: PlatformCloud['provider'] = 'iCloud';
  readonly stateStore = createStore<{ mode: CloudMode }>(() => ({ mode: 'ready' }));

  constructor(private readonly fileStorage: KeyValueStorage = new FakeStorage()) {}

  async isAvailable(): Promise<boolean> {
    return this.getMode() !== 'unavailable';
  }

  async signIn(): Promise<void> {
    this.assertReachable();
  }

  async listFiles(): Promise<CloudFile[]> {
    this.assertReachable();
    const isDownloaded = this.getMode() !== 'notDownloaded';
    const names = await this.fileStorage.getAllKeys();
    return Promise.all(
      names.map(async (name) => ({
        name,
        modifiedAtMs: isDownloaded ? (await this.loadFile(name)).modifiedAtMs : null,
      })),
    );
  }

  async readFile(name: string): Promise<string> {
    this.assertReachable();
    return (await this.loadFile(name)).text;
  }

  async writeFile(name: string, text: string): Promise<void> {
    this.assertReachable();
    if (this.getMode() === 'full') throw new CloudError('full');
    const modifiedAtMs = Math.max(Date.now(), (await this.loadFile(name)).modifiedAtMs + 1);
    await this.fileStorage.setItem(name, JSON.stringify({ text, modifiedAtMs }));
  }

  async deleteFile(name: string): Promise<void> {
    this.assertReachable();
    await this.fileStorage.removeItem(name);
  }

  setMode(mode: CloudMode): void {
    this.stateStore.setState({ mode });
  }

  private async loadFile(name: string): Promise<StoredFile> {
    const json = await this.fileStorage.getItem(name);
    return json === null ? { text: '', modifiedAtMs: 0 } : JSON.parse(json);
  }

  private getMode(): CloudMode {
    return this.stateStore.getState().mode;
  }

  private assertReachable(): void {
    const mode = this.getMode();
    if (mode === 'signedOut' || mode === 'unreachable') throw new CloudError(mode);
  }
}
