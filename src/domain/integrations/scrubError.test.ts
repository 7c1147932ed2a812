import fc from 'fast-check';

import { scrubError } from './scrubError';

const HERMES_FRAME = '    at saveSession (address at index.android.bundle:1:48213)';

function createHermesError(message) {
  return Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${HERMES_FRAME}` });
}

test('keeps only the type and the frames, whatever the message is', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (message) => {
      expect(scrubError(createHermesError(message)).stack).toBe(`Error: TypeError\n${HERMES_FRAME}`);
    }),
  );
});

test('drops a message line that looks like a frame', () => {
  expect(scrubError(createHermesError('Invalid name\n  at home with Sam')).stack).not.toContain('Sam');
});

test('keeps a native error code', () => {
  const error = Object.assign(new Error('/photos/sam.jpg'), { code: 'ERR_FILE_NOT_FOUND' });

  expect(scrubError(error).message).toBe('Error ERR_FILE_NOT_FOUND');
});

test('drops a code that is not an identifier', () => {
  expect(scrubError(Object.assign(new Error(), { code: 'sam@example.com' })).message).toBe('Error');
});

test('drops the cause', () => {
  expect(scrubError(new Error('Failed', { cause: { weightKg: 62 } })).cause).toBeUndefined();
});

test('reports only the type of a thrown value that is not an error', () => {
  expect(scrubError('sam@example.com').message).toBe('Thrown string');
});
