/** Converts the `data` stored under `key` to the next schema version. It returns unaffected data as is. */
export type StorageMigration = (key: string, data: unknown) => unknown;

/** Append-only. The migration at index 0 converts schema version 1 to 2. */
export const STORAGE_MIGRATIONS: readonly StorageMigration[] = [];
