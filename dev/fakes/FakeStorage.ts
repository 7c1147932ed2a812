import type { KeyValueStorage } from '../../src/services/storage';

export class FakeStorage implements KeyValueStorage {
  readonly valuesByKey = new Map<string, string>();
  rejectsWrites = false;

  async getAllKeys(): Promise<string[]> {
    return [...this.valuesByKey.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    return this.valuesByKey.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.rejectsWrites) throw new Error(`Storage is full, key=${key}`);
    this.valuesByKey.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.valuesByKey.delete(key);
  }
}
