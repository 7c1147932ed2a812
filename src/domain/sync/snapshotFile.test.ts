import { createSession, createSetRecord } from '../../../test/createSession';
import { createTestSnapshot } from '../../../test/createTestSnapshot';
import { parseSnapshot, serializeSnapshot } from './snapshotFile';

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
  ['a newer schemaVersion', '{"format":"formcue-snapshot","schemaVersion":2}', 'newerVersion'],
])('rejects %s', (_description, invalidText, problem) => {
  expect(() => parseSnapshot(invalidText)).toThrow(`problem=${problem}`);
});
