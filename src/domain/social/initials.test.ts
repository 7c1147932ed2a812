import { getInitials } from './initials';

test.each([
  ['sam', 'S'],
  [' Ana  María López ', 'AL'],
  ['💪 Max', '💪M'],
  ['山田 太郎', '山太'],
  ['ليلى حسن', 'ل'],
])('abbreviates %j to %j', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});
