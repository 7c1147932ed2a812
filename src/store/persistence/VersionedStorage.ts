import { z } from 'zod';

import type { KeyValueStorage } from '../../services/storage';
import { reportReadProblem, useStorageStatusStore, type ReadProblem } from './storageStatusStore';
import { WriteQueue } from './WriteQueue';

export const STORAGE_SCHEMA_VERSION = 1;

const envelopeSchema = z.object({ schemaVersion: z.int(), data: z.unknown() });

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
    return this.writeQueue.enqueueWrite(key, async () => {
      if (this.readOnlyKeys.has(key))
        throw new Error(`key=${key} holds a value that this version cannot read`);
      await this.storage.setItem(key, JSON.stringify({ schemaVersion: STORAGE_SCHEMA_VERSION, data }));
    });
  }

  /** Removes every key, including quarantined values, and drops pending writes. */
  async eraseAllValues(): Promise<void> {
    this.writeQueue.cancelWrites();
    await this.writeQueue.flushWrites();
    await Promise.all((await this.storage.getAllKeys()).map((key) => this.storage.removeItem(key)));
    this.readOnlyKeys.clear();
  }

  private async quarantineValue(key: string, text: string): Promise<void> {
    await this.storage.setItem(`quarantine/${key}/${Date.now()}`, text);
    await this.storage.removeItem(key);
  }
}
