const STACK_FRAME_PATTERN = /^\s+at /;
/** A class name such as TypeError, or a native module's code such as ERR_FILE_NOT_FOUND. */
const IDENTIFIER_PATTERN = /^[A-Za-z_]+$/;

function isIdentifier(value: unknown): value is string {
  return typeof value === 'string' && IDENTIFIER_PATTERN.test(value);
}

/**
 * Returns a copy of `thrownValue` with only its type, code and stack frames. The message is dropped whole,
 * because it can quote a name, an address or a weight in any form.
 */
export function scrubError(thrownValue: unknown): Error {
  if (!(thrownValue instanceof Error)) return new Error(`Thrown ${typeof thrownValue}`);

  const { name, message, stack = '' } = thrownValue;
  const code = 'code' in thrownValue ? thrownValue.code : undefined;
  const frames = stack
    .replace(`: ${message}`, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  const scrubbedError = new Error([name, code].filter(isIdentifier).join(' '));
  scrubbedError.stack = [String(scrubbedError), ...frames].join('\n');
  return scrubbedError;
}
