export interface NoteLanguage {
  /** The English name, as the model's instructions use it. */
  name: string;
  /** Matches any note in this language. A model that lacks the language can answer in English instead. */
  textPattern: RegExp;
  /** Pain, injury, clinicians, medication and diet. */
  medicalPattern: RegExp;
}

/** Keyed by language code. A language that is missing here gets no notes. */
export const NOTE_LANGUAGES: Partial<Record<string, NoteLanguage>> = {
  en: {
    name: 'English',
    textPattern: /\b(you|your|the|and)\b/i,
    medicalPattern:
      /\b(pain|hurt|sore|ache|injur|inflam|doctor|physi(o|cian)|therap|medic|diagnos|ibuprofen|supplement|diet)/i,
  },
  es: {
    name: 'Spanish',
    textPattern: /\b(el|la|los|las|tus?|de|en)\b/i,
    medicalPattern:
      /\b(dolor|duel[ea]|lesi[oó]n|inflam|m[eé]dic[oa]|fisio|terap|diagn[oó]s|suplement|dieta)/i,
  },
  de: {
    name: 'German',
    textPattern: /\b(du|dein\w*|und|der|die|das|beim?)\b/i,
    medicalPattern: /schmerz|verletz|entzünd|[aä]rzt|physio|therap|medi[kz]|diagnos|nahrungsergänz|diät/i,
  },
  ja: {
    name: 'Japanese',
    textPattern: /[ぁ-ヿ]/,
    medicalPattern: /痛|怪我|ケガ|炎症|医|治療|診断|薬|サプリ|ダイエット/,
  },
  hi: {
    name: 'Hindi',
    textPattern: /[अ-ह]/,
    medicalPattern: /दर्द|चोट|सूजन|डॉक्टर|चिकित्स|इलाज|दवा|सप्लीमेंट|डाइट/,
  },
  ar: {
    name: 'Arabic',
    textPattern: /[ء-ي]/,
    medicalPattern: /ألم|آلام|إصاب|التهاب|طبيب|علاج|دواء|تشخيص|مكملات|حمية/,
  },
};
