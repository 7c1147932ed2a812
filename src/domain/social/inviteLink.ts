const TOKEN_PATTERN = /^[\w-]{16,64}$/;
const LINK_PATTERN = /\/invite\/([\w-]+)/;

/** Returns the token in an invite link, in a message that contains one, or typed alone. Null if there is none. */
export function parseInviteToken(text: string): string | null {
  const token = LINK_PATTERN.exec(text)?.[1] ?? text.trim();
  return TOKEN_PATTERN.test(token) ? token : null;
}
