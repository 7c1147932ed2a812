import i18next from 'i18next';

/** The Unicode blocks from Hebrew to Arabic Extended, and their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Wraps `name` in bidirectional isolates where its direction could reorder the sentence around it. */
export function isolateName(name: string): string {
  return i18next.dir() === 'rtl' || RIGHT_TO_LEFT_PATTERN.test(name) ? `\u2068${name}\u2069` : name;
}
