import { normalizeDigits } from '../input/parseNumber';
import type { NoteLanguage } from './noteLanguages';

const MAX_NOTE_LENGTH = 360;

function listNumbers(text: string): string[] {
  const numbers = normalizeDigits(text).match(/\d+([.,]\d+)?/g) ?? [];
  return numbers.map((number) => number.replace(',', '.'));
}

/**
 * Returns the model's `response` as plain text. Returns null if it is too long, is not in `language`, touches
 * on a medical subject, or states a number that `prompt` does not contain.
 */
export function parseNote(response: string, prompt: string, language: NoteLanguage): string | null {
  const note = response
    .replace(/[*_#`]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^"([^"]*)"$/, '$1');
  const knownNumbers = listNumbers(prompt);
  const isValid =
    note.length <= MAX_NOTE_LENGTH &&
    language.textPattern.test(note) &&
    !language.medicalPattern.test(note) &&
    listNumbers(note).every((number) => knownNumbers.includes(number));
  return isValid ? note : null;
}
