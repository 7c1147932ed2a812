import { z } from 'zod';

import type { KeyValueStorage } from '../../services/storage';
import { reportReadProblem, useStorageStatusStore, type ReadProblem } from './storageStatusStore';
import { WriteQueue } from './WriteQueue';

export const STORAGE_SCHEMA_VERSION = 1;

const envelopeSchema = z.object({ schemaVersion: z.int(), data: z.unknown() });

function encodeValue(data: unknown): string {
  return JSON.stringify({ schemaVersion: STORAGE_SCHEMA_VERSION, data });
}

function decodeValue<Value>(
  text: string,
  schema: z.ZodType<Value>,
): { value: Value } | { problem: ReadProblem } {
  try {
    const { schemaVersion, data } = envelopeSchema.parse(JSON.parse(text));
    return schemaVersion > STORAGE_SCHEMA_VERSION
      ? { problem: 'newerVersion' }
      : { value: schema.parse(data) };
  } catch {
    return { problem: 'corrupt' };
  }
}

/** Stores validated JSON with a schema version, and never destroys a value that it cannot read. */
export class VersionedStorage {
  private readonly readOnlyKeys = new Set<string>();
  private isErasing = false;
  readonly writeQueue = new WriteQueue((hasFailedWrite) =>
    useStorageStatusStore.setState({ hasFailedWrite }),
  );

  constructor(private readonly storage: KeyValueStorage) {}

  async listKeys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  /** Returns null for a missing value, and for an unreadable one after reporting it. */
  async readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    try {
      const text = await this.storage.getItem(key);
      if (text === null) return null;
      const result = decodeValue(text, schema);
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
      if (this.readOnlyKeys.has(key))
        throw new Error(`key=${key} holds a value that this version cannot read`);
      await this.storage.setItem(key, encodeValue(data));
    });
  }

  /** Reads a rebuildable value. An unreadable one counts as missing and is not reported. */
  async readCache<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    const text = await this.storage.getItem(key).catch(() => null);
    if (text === null) return null;
    const result = decodeValue(text, schema);
    return 'value' in result ? result.value : null;
  }

  /** Writes a rebuildable value. A failure loses nothing, so it is neither shown nor retried. */
  writeCache(key: string, data: unknown): Promise<void> {
    return this.enqueueWrite(key, () => this.storage.setItem(key, encodeValue(data)).catch(() => undefined));
  }

  /** Resolves once the value is removed. A failure is shown to the user and retried. */
  removeCache(key: string): Promise<void> {
    return this.enqueueWrite(key, () => this.storage.removeItem(key));
  }

  /** Removes every key, including quarantined values, and drops pending and concurrent writes. */
  async eraseAllValues(): Promise<void> {
    this.isErasing = true;
    try {
      this.writeQueue.cancelWrites();
      await this.writeQueue.flushWrites();
      await Promise.all((await this.storage.getAllKeys()).map((key) => this.storage.removeItem(key)));
      this.readOnlyKeys.clear();
    } finally {
      this.isErasing = false;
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
