import { createSession, createSetRecord } from '../../../test/createSession';
import { collectWorkoutFacts } from './workoutFacts';

const EARLIER_SESSION = createSession({
  localDate: '2027-01-01',
  sets: [createSetRecord({ reps: 10, formScore: 80 })],
});

function collectSquatFacts(sets, earlierSessions = [EARLIER_SESSION]) {
  const session = createSession({ sets: sets.map(createSetRecord) });
  return collectWorkoutFacts(session, [...earlierSessions, session])[0];
}

test('finds a new record', () => {
  expect(collectSquatFacts([{ reps: 11 }]).hasNewRecord).toBe(true);
});

test('claims no record or improvement for a first attempt', () => {
  expect(collectSquatFacts([{ formScore: 90 }], [])).toMatchObject({
    hasNewRecord: false,
    hasImprovedForm: false,
  });
});

test.each([
  [81, true],
  [80, false],
  [null, false],
])('a form score of %s after 80 gives hasImprovedForm=%s', (formScore, hasImprovedForm) => {
  expect(collectSquatFacts([{ formScore }])).toMatchObject({ hasImprovedForm });
});

test('picks the fix that the most sets had', () => {
  const facts = collectSquatFacts([
    { cues: ['knee-valgus', 'insufficient-range'] },
    { cues: ['insufficient-range'] },
  ]);

  expect(facts.topFixId).toBe('squat-depth');
});
