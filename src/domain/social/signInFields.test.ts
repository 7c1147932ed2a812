import { extractCode, parseEmail } from './signInFields';

test.each([' Sam@Example.COM ', 'ｓａｍ＠ｅｘａｍｐｌｅ．ｃｏｍ', '\u202asam@example.com\u202c'])(
  'reads %j as sam@example.com',
  (text) => {
    expect(parseEmail(text)).toBe('sam@example.com');
  },
);

test.each(['', 'sam', 'sam@example', 'sam smith@example.com', 'sam@@example.com'])(
  'rejects the address %j',
  (text) => {
    expect(parseEmail(text)).toBeNull();
  },
);

test.each([
  '062519',
  '062 519',
  '062-519',
  '٠٦٢٥١٩',
  '०६२५१९',
  '０６２５１９',
  'Valid for 10 minutes: 062519.',
])('reads the code in %j', (text) => {
  expect(extractCode(text)).toBe('062519');
});

test('keeps a partly typed code', () => {
  expect(extractCode('06')).toBe('06');
});
