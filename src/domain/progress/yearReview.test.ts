import { createSession } from '../../../test/createSession';
import { createDateRange } from './calendar';
import { deriveProgress } from './progress';
import { createYearReview, selectDefaultYear } from './yearReview';

const SESSIONS = createDateRange('2023-12-29', '2024-01-02').map((localDate) => createSession({ localDate }));
const REVIEW = createYearReview(SESSIONS, deriveProgress(SESSIONS), '2024');

test('totals only the sessions of its year', () => {
  expect(REVIEW).toMatchObject({
    totals: { sessionCount: 2, reps: 20 },
    topExercise: { exerciseId: 'squat', reps: 20 },
  });
});

test('includes the part of a streak that began in the previous year', () => {
  expect(REVIEW.bestStreak).toBe(5);
});

test('lists the XP of each day from the first session to the last', () => {
  const sessions = ['2024-02-28', '2024-03-01'].map((localDate) => createSession({ localDate }));

  expect(createYearReview(sessions, deriveProgress(sessions), '2024').dailyXp).toEqual([10, 0, 10]);
});

test.each([
  ['2027-01-31', ['2027', '2026'], '2026'],
  ['2027-02-01', ['2027', '2026'], '2027'],
  ['2027-01-08', ['2027'], '2027'],
])('on %s with the years %j, opens %s', (today, years, expectedYear) => {
  expect(selectDefaultYear(years, today)).toBe(expectedYear);
});
