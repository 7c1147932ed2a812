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

test('has 366 days in a leap year', () => {
  expect(REVIEW.dailyXp).toHaveLength(366);
});

test.each([
  ['2027-01-31', ['2027', '2026'], '2026'],
  ['2027-02-01', ['2027', '2026'], '2027'],
  ['2027-01-08', ['2027'], '2027'],
])('on %s with the years %j, opens %s', (today, years, expectedYear) => {
  expect(selectDefaultYear(years, today)).toBe(expectedYear);
});
