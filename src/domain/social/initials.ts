/** Arabic letters join, so two initials would read as a word. */
const ARABIC_LETTER_PATTERN = /^[\u0600-\u06ff]/;

/** Returns the first character of the first and last words of `displayName`. */
export function getInitials(displayName: string): string {
  const [firstInitial, ...otherInitials] = displayName
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  if (ARABIC_LETTER_PATTERN.test(firstInitial)) return firstInitial;
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}
