import fc from 'fast-check';

import { createSession, createSetRecord } from '../../../test/createSession';
import { addDays, convertToEpochDay } from './calendar';
import { calculateFaultTrends } from './faultTrends';
import { calculateMuscleLoads } from './muscleLoad';
import { deriveProgress } from './progress';
import { createSeries, STRENGTH_METRICS } from './series';
import { groupEntriesByExercise, listActiveDays } from './sessions';
import { calculateStreak } from './streak';
import { calculateDailyTotals } from './totals';
import { createYearReview } from './yearReview';

const FIRST_DATE = '2026-12-27';
const TODAY = '2027-01-09';

const setArbitrary = fc
  .record({
    exerciseId: fc.constantFrom('squat', 'push-up', 'plank'),
    reps: fc.nat(12),
    seconds: fc.nat(100),
    weightKg: fc.constantFrom(null, 0, 0.1, 22.679, 50),
    formScore: fc.option(fc.nat(100)),
    cues: fc.subarray(['knee-valgus', 'fast-tempo']),
  })
  .map(createSetRecord);

const sessionArbitrary = fc
  .record({
    localDate: fc.nat(12).map((dayCount) => addDays(FIRST_DATE, dayCount)),
    calories: fc.nat(5000).map((value) => value / 7),
    sets: fc.array(setArbitrary, { maxLength: 5 }),
  })
  .map(createSession);

const twoOrdersArbitrary = fc
  .array(sessionArbitrary, { maxLength: 40, size: 'max' })
  .chain((sessions) =>
    fc.tuple(fc.constant(sessions), fc.shuffledSubarray(sessions, { minLength: sessions.length })),
  );

function getSquatEntries(sessions) {
  return groupEntriesByExercise(sessions).get('squat') ?? [];
}

test.each([
  ['level, records and badges', deriveProgress],
  ['streak', (sessions) => calculateStreak(listActiveDays(sessions), convertToEpochDay(TODAY))],
  ['daily totals', (sessions) => calculateDailyTotals(sessions, FIRST_DATE, TODAY)],
  [
    'charts',
    (sessions) =>
      [...STRENGTH_METRICS, 'formScore'].map((metric) => createSeries(getSquatEntries(sessions), metric)),
  ],
  ['fault trends', (sessions) => calculateFaultTrends('squat', getSquatEntries(sessions))],
  ['muscle loads', (sessions) => calculateMuscleLoads(sessions.flatMap((session) => session.sets))],
  ['year in review', (sessions) => createYearReview(sessions, deriveProgress(sessions), '2027')],
])('session order does not change the %s', (_, deriveValue) => {
  fc.assert(
    fc.property(twoOrdersArbitrary, ([sessions, shuffledSessions]) => {
      expect(deriveValue(shuffledSessions)).toEqual(deriveValue(sessions));
    }),
    { seed: 8 },
  );
});
