import { REP_LIMITS, WEIGHT_KG_LIMITS } from '../training/limits';
import { parseNumber } from './parseNumber';

test.each(['62,5', '62.5', ' 62.5 ', '٦٢٫٥', '६२.५', '６２．５'])('parses %j as 62.5', (text) => {
  expect(parseNumber(text, WEIGHT_KG_LIMITS)).toEqual({ value: 62.5 });
});

test.each([
  ['1,000', 'ambiguousSeparator'],
  ['1.2.3', 'multipleSeparators'],
  ['-5', 'negative'],
  ['abc', 'notNumber'],
  [' ', 'empty'],
  ['1001', 'outOfRange'],
])('rejects the weight %j as %s', (text, error) => {
  expect(parseNumber(text, WEIGHT_KG_LIMITS)).toEqual({ error });
});

test('rejects a fractional rep count', () => {
  expect(parseNumber('8.5', REP_LIMITS)).toEqual({ error: 'notInteger' });
});
