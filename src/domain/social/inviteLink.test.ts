import { parseInviteToken } from './inviteLink';

const TOKEN = 'Ab3_x-9QwErTy0123456zZ';

test.each([
  `https://formcue.example/invite/${TOKEN}`,
  `formcue://invite/${TOKEN}`,
  `https://formcue.example/invite/${TOKEN}/?utm_source=chat`,
  `Train with me: https://formcue.example/invite/${TOKEN}. See you there!`,
  ` ${TOKEN}\n`,
])('finds the token in %j', (text) => {
  expect(parseInviteToken(text)).toBe(TOKEN);
});

test.each(['', 'hello', 'https://formcue.example/privacy', 'https://formcue.example/invite/Ab3'])(
  'finds no token in %j',
  (text) => {
    expect(parseInviteToken(text)).toBeNull();
  },
);
