export interface NumberLimits {
  min: number;
  max: number;
  isInteger: boolean;
}

export type NumberError =
  | 'empty'
  | 'negative'
  | 'notNumber'
  | 'multipleSeparators'
  | 'ambiguousSeparator'
  | 'notInteger'
  | 'outOfRange';

type ParsedNumber = { value: number; error?: undefined } | { value?: undefined; error: NumberError };

/** Code points of zero in the Arabic-Indic, Eastern Arabic-Indic and Devanagari scripts, highest first. */
const ZERO_CODE_POINTS = [0x966, 0x6f0, 0x660];

/** Converts every supported script's digits to ASCII, and removes direction marks and outer whitespace. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g, (digit) => {
      const codePoint = digit.charCodeAt(0);
      const [zeroCodePoint] = ZERO_CODE_POINTS.filter((candidate) => candidate <= codePoint);
      return String(codePoint - zeroCodePoint);
    })
    .trim();
}

/** Parses a non-negative number as typed in any supported language. */
export function parseNumber(text: string, limits: NumberLimits): ParsedNumber {
  const normalizedText = normalizeDigits(text).replace(/[,\u066b\u066c\u060c\u3002]/g, '.');
  if (normalizedText === '') return { error: 'empty' };
  if (/^[-\u2212]\s*[\d.]+$/.test(normalizedText)) return { error: 'negative' };
  if (!/^[\d.]+$/.test(normalizedText) || !/\d/.test(normalizedText)) return { error: 'notNumber' };
  if (normalizedText.split('.').length > 2) return { error: 'multipleSeparators' };
  // "1,000" and "1.000" are one thousand in some languages and one in others.
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(normalizedText)) return { error: 'ambiguousSeparator' };

  const value = Number(normalizedText);
  if (limits.isInteger && !Number.isInteger(value)) return { error: 'notInteger' };
  return value >= limits.min && value <= limits.max ? { value } : { error: 'outOfRange' };
}
