import fc from 'fast-check';

import { createSession, createSetRecord } from '../../../test/createSession';
import { createTestSnapshot } from '../../../test/createTestSnapshot';
import { parseSnapshot, serializeSnapshot, SnapshotError } from './snapshotFile';

const snapshot = createTestSnapshot({ sessions: [createSession({ routineName: 'Piernas 💪 "día 1"' })] });
const text = serializeSnapshot(snapshot);

test('reads back what it wrote', () => {
  expect(parseSnapshot(text)).toEqual(snapshot);
});

test('reads a file that a Windows editor saved', () => {
  const editedText = `\ufeff${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}\r\n`;

  expect(parseSnapshot(editedText)).toEqual(snapshot);
});

test('drops fields that a snapshot must not hold', () => {
  const sessions = [createSession({ sets: [createSetRecord({ videoUri: 'file:///set.mp4' })] })];

  const parsed = parseSnapshot(serializeSnapshot(createTestSnapshot({ sessions, lifetime: true })));

  expect(JSON.stringify(parsed)).not.toMatch(/videoUri|lifetime/);
});

test.each([
  ['an empty file', '', 'notSnapshot'],
  ['a CSV file', 'date,exercise,reps', 'notSnapshot'],
  ['JSON from another app', '{"sessions":[]}', 'notSnapshot'],
  ['a truncated file', text.slice(0, -20), 'corrupt'],
  ['a negative rep count', text.replace('"reps":10', '"reps":-1'), 'corrupt'],
  ['1,000 reps in a set', text.replace('"reps":10', '"reps":1000'), 'corrupt'],
  ['a weight of 1e308 kg', text.replace('"weightKg":null', '"weightKg":1e308'), 'corrupt'],
  [
    '201 sets in a session',
    serializeSnapshot(
      createTestSnapshot({ sessions: [createSession({ sets: Array(201).fill(createSetRecord()) })] }),
    ),
    'corrupt',
  ],
  ['an infinite number', text.replace('"calories":100', '"calories":1e999'), 'corrupt'],
  [
    'a date that does not exist',
    text.replace('"localDate":"2027-01-08', '"localDate":"2027-02-30'),
    'corrupt',
  ],
  ['a date in year 27', text.replace('"localDate":"2', '"localDate":"0'), 'corrupt'],
  ['an edit in year 9999', text.replace('"updatedAt":"2027', '"updatedAt":"9999'), 'corrupt'],
  ['two files joined together', text + text, 'corrupt'],
  ['deeply nested JSON', '['.repeat(100_000) + ']'.repeat(100_000), 'notSnapshot'],
  ['a newer schemaVersion', '{"format":"formcue-snapshot","schemaVersion":2}', 'newerVersion'],
])('rejects %s', (_description, invalidText, problem) => {
  expect(() => parseSnapshot(invalidText)).toThrow(`problem=${problem}`);
});

test('rejects a file that is truncated at any length', () => {
  for (let length = 0; length < text.length; length++)
    expect(() => parseSnapshot(text.slice(0, length))).toThrow(SnapshotError);
});

test('a damaged character raises no error other than SnapshotError', () => {
  const damage = fc.record({
    index: fc.nat(text.length - 1),
    replacement: fc.string({ unit: 'binary-ascii', maxLength: 2 }),
  });

  fc.assert(
    fc.property(damage, ({ index, replacement }) => {
      try {
        parseSnapshot(text.slice(0, index) + replacement + text.slice(index + 1));
      } catch (error) {
        expect(error).toBeInstanceOf(SnapshotError);
      }
    }),
    { seed: 20270108, numRuns: 2000 },
  );
});
