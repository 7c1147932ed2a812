import { z } from 'zod';

import type { KeyValueStorage } from '../../services/storage';
import { STORAGE_MIGRATIONS, type StorageMigration } from './migrations';
import { reportReadProblem, useStorageStatusStore, type ReadProblem } from './storageStatusStore';
import { WriteQueue } from './WriteQueue';

const envelopeSchema = z.object({ schemaVersion: z.int().positive(), data: z.unknown() });

/** Stores validated JSON with a schema version, and never destroys a value that it cannot read. */
export class VersionedStorage {
  private readonly readOnlyKeys = new Set<string>();
  private readonly readOnlyPrefixes = new Set<string>();
  private isErasing = false;
  readonly writeQueue = new WriteQueue((hasFailedWrite) =>
    useStorageStatusStore.setState({ hasFailedWrite }),
  );

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly migrations: readonly StorageMigration[] = STORAGE_MIGRATIONS,
  ) {}

  /** After a failure it returns no keys, and every key with `prefix` counts as unreadable. */
  async listKeys(prefix: string): Promise<string[]> {
    try {
      return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    } catch {
      this.readOnlyPrefixes.add(prefix);
      reportReadProblem(prefix, 'readFailed');
      return [];
    }
  }

  /** Returns null for a missing value, and for an unreadable one after reporting it. */
  async readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    try {
      const text = await this.storage.getItem(key);
      if (text === null) return null;
      const result = this.decodeValue(key, text, schema);
      if ('value' in result) return result.value;
      if (result.problem === 'corrupt') await this.quarantineValue(key, text);
      else this.readOnlyKeys.add(key);
      reportReadProblem(key, result.problem);
    } catch {
      this.readOnlyKeys.add(key);
      reportReadProblem(key, 'readFailed');
    }
    return null;
  }

  /** Resolves once `data` is stored. A failure is shown to the user and retried. */
  writeValue(key: string, data: unknown): Promise<void> {
    return this.enqueueWrite(key, async () => {
      if (this.isReadOnly(key)) throw new Error(`key=${key} holds a value that this version cannot read`);
      await this.storage.setItem(key, this.encodeValue(data));
    });
  }

  /** Reads a rebuildable value. An unreadable one counts as missing and is not reported. */
  async readCache<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    const text = await this.storage.getItem(key).catch(() => null);
    if (text === null) return null;
    const result = this.decodeValue(key, text, schema);
    return 'value' in result ? result.value : null;
  }

  /** Writes a rebuildable value. A failure loses nothing, so it is neither shown nor retried. */
  writeCache(key: string, data: unknown): Promise<void> {
    return this.enqueueWrite(key, () =>
      this.storage.setItem(key, this.encodeValue(data)).catch(() => undefined),
    );
  }

  /** Resolves once the value is removed. A failure is shown to the user and retried. */
  removeCache(key: string): Promise<void> {
    return this.enqueueWrite(key, () => this.storage.removeItem(key));
  }

  /**
   * Removes every key outside `keptKeys`, including quarantined values, and drops its pending write.
   * Pending writes to `keptKeys` are attempted first. Every write that starts meanwhile is dropped.
   */
  async eraseAllValues(keptKeys: readonly string[]): Promise<void> {
    this.isErasing = true;
    try {
      this.writeQueue.discardWrites(keptKeys);
      await this.writeQueue.flushWrites();
      const erasedKeys = (await this.storage.getAllKeys()).filter((key) => !keptKeys.includes(key));
      await Promise.all(erasedKeys.map((key) => this.storage.removeItem(key)));
      this.readOnlyPrefixes.clear();
      for (const key of this.readOnlyKeys) {
        if (!keptKeys.includes(key)) this.readOnlyKeys.delete(key);
      }
    } finally {
      this.isErasing = false;
    }
  }

  private get schemaVersion(): number {
    return this.migrations.length + 1;
  }

  private isReadOnly(key: string): boolean {
    return this.readOnlyKeys.has(key) || [...this.readOnlyPrefixes].some((prefix) => key.startsWith(prefix));
  }

  private encodeValue(data: unknown): string {
    return JSON.stringify({ schemaVersion: this.schemaVersion, data });
  }

  private decodeValue<Value>(
    key: string,
    text: string,
    schema: z.ZodType<Value>,
  ): { value: Value } | { problem: ReadProblem } {
    try {
      const envelope = envelopeSchema.parse(JSON.parse(text));
      if (envelope.schemaVersion > this.schemaVersion) return { problem: 'newerVersion' };
      let { data } = envelope;
      for (const migrateData of this.migrations.slice(envelope.schemaVersion - 1))
        data = migrateData(key, data);
      return { value: schema.parse(data) };
    } catch {
      return { problem: 'corrupt' };
    }
  }

  private enqueueWrite(key: string, performWrite: () => Promise<void>): Promise<void> {
    return this.isErasing ? Promise.resolve() : this.writeQueue.enqueueWrite(key, performWrite);
  }

  private async quarantineValue(key: string, text: string): Promise<void> {
    await this.storage.setItem(`quarantine/${key}/${Date.now()}`, text);
    await this.storage.removeItem(key);
  }
}
