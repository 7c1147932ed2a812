import { EMPTY_SNAPSHOT } from '../src/domain/sync/snapshot';

export function createTestSnapshot(overrides = {}) {
  return { ...EMPTY_SNAPSHOT, ...overrides };
}
