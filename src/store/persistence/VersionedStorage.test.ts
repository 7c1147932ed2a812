import { z } from 'zod';

import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { VersionedStorage } from './VersionedStorage';

const MIGRATIONS = [(_, data) => `${data}>2`, (_, data) => `${data}>3`];

function createStorage(envelope) {
  const storage = new FakeStorage();
  storage.valuesByKey.set('profile', JSON.stringify(envelope));
  return storage;
}

test.each([
  [1, 'data>2>3'],
  [2, 'data>3'],
  [3, 'data'],
])('migrates a value from schemaVersion %i', async (schemaVersion, expectedValue) => {
  const storage = new VersionedStorage(createStorage({ schemaVersion, data: 'data' }), MIGRATIONS);

  expect(await storage.readValue('profile', z.string())).toBe(expectedValue);
});

test('does not migrate a value that it has written', async () => {
  const storage = new VersionedStorage(new FakeStorage(), MIGRATIONS);

  await storage.writeValue('profile', 'data');

  expect(await storage.readValue('profile', z.string())).toBe('data');
});

test('quarantines the original text when a migration throws', async () => {
  const rawStorage = createStorage({ schemaVersion: 1, data: null });
  const storage = new VersionedStorage(rawStorage, [(_, data) => data.weightKg]);

  await storage.readValue('profile', z.number());

  expect([...rawStorage.valuesByKey]).toEqual([
    [expect.stringMatching(/^quarantine\/profile\//), '{"schemaVersion":1,"data":null}'],
  ]);
});

test('leaves a corrupt value under its key when it cannot be quarantined', async () => {
  const rawStorage = createStorage({ schemaVersion: 1, data: 'text' });
  rawStorage.rejectsWrites = true;

  await new VersionedStorage(rawStorage).readValue('profile', z.number());

  expect([...rawStorage.valuesByKey.keys()]).toEqual(['profile']);
});

test('stores a pending write to a kept key and erases the other keys', async () => {
  const rawStorage = createStorage({ schemaVersion: 1, data: 'data' });
  const storage = new VersionedStorage(rawStorage);
  void storage.writeValue('settings', 'data');
  void storage.writeValue('cloudSync', 'data');

  await storage.eraseAllValues(['cloudSync']);

  expect([...rawStorage.valuesByKey.keys()]).toEqual(['cloudSync']);
});

test('resolves a failing write when an erase drops it', async () => {
  const rawStorage = new FakeStorage();
  rawStorage.rejectsWrites = true;
  const storage = new VersionedStorage(rawStorage);
  const onResolved = jest.fn();
  void storage.writeValue('profile', 'data').then(onResolved);
  await storage.writeQueue.flushWrites();

  await storage.eraseAllValues([]);

  expect(onResolved).toHaveBeenCalled();
});
