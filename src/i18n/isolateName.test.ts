import i18next from 'i18next';

import { isolateName } from './isolateName';

test.each([
  ['en', 'ليلى'],
  ['ar', 'Sam B.'],
])('isolates a name of the other direction in language=%s', async (language, name) => {
  await i18next.init({ lng: language });

  expect(isolateName(name)).toBe(`\u2068${name}\u2069`);
});

test('leaves a left-to-right name unchanged in a left-to-right language', async () => {
  await i18next.init({ lng: 'en' });

  expect(isolateName('Sam')).toBe('Sam');
});
