import { NOTE_LANGUAGES } from './noteLanguages';
import { parseNote } from './parseNote';

const PROMPT = '[{"exercise":"Squat","sets":3,"totalReps":24,"heaviestWeight":"62.5 kg"}]';

test.each([
  ['en', 'You did 24 squats. Keep your knees out.'],
  ['es', 'Hiciste 24 sentadillas con 62,5 kg. Abre las rodillas.'],
  ['de', 'Du hast 24 Kniebeugen mit 62,5 kg geschafft.'],
  ['ja', 'スクワットを２４回できました。'],
  ['hi', 'आपने २४ स्क्वाट किए।'],
  ['ar', 'أنجزت ٢٤ تكرارًا.'],
])('accepts a note in %s', (languageCode, note) => {
  expect(parseNote(note, PROMPT, NOTE_LANGUAGES[languageCode])).toBe(note);
});

test.each(['es', 'de', 'ja', 'hi', 'ar'])('rejects an English answer to a request in %s', (languageCode) => {
  expect(parseNote('You did 24 squats.', PROMPT, NOTE_LANGUAGES[languageCode])).toBeNull();
});

test.each([
  ['en', 'Ice your knees if they hurt.'],
  ['es', 'Si sientes dolor en la rodilla, descansa.'],
  ['de', 'Bei Knieschmerzen solltest du pausieren.'],
  ['ja', '膝が痛いときは冷やしましょう。'],
  ['hi', 'दर्द हो तो आराम करें।'],
  ['ar', 'استشر الطبيب.'],
])('rejects medical advice in %s', (languageCode, note) => {
  expect(parseNote(note, PROMPT, NOTE_LANGUAGES[languageCode])).toBeNull();
});

test.each([
  ['an invented number', 'You did 30 squats.'],
  ['an empty response', ' '],
  ['an overlong response', 'You did well. '.repeat(30)],
])('rejects %s', (_, response) => {
  expect(parseNote(response, PROMPT, NOTE_LANGUAGES.en)).toBeNull();
});

test('removes Markdown, line breaks and enclosing quotes', () => {
  expect(parseNote('"**Good** work.\n\nKeep your pace."', PROMPT, NOTE_LANGUAGES.en)).toBe(
    'Good work. Keep your pace.',
  );
});
