import { normalizeDigits } from '../input/parseNumber';

export const CODE_LENGTH = 6;

const CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;
const EMAIL_PATTERN = /^[^\s@]{1,64}@[^\s@]{1,250}\.[^\s@.]{2,63}$/;
/** Zero-width and direction marks, which an address copied from a contact or a page can contain. */
const INVISIBLE_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Returns the address in lowercase, or null if `text` is not shaped like one. */
export function parseEmail(text: string): string | null {
  const email = text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim().toLowerCase();
  return EMAIL_PATTERN.test(email) ? email : null;
}

/** Returns up to `CODE_LENGTH` ASCII digits from a partly typed code, or from pasted text that has a code. */
export function extractCode(text: string): string {
  const normalizedText = normalizeDigits(text);
  const codeText = CODE_PATTERN.exec(normalizedText)?.[0] ?? normalizedText;
  return codeText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
