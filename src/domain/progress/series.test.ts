import { createSetRecord } from '../../../test/createSession';
import { createSeries, filterEntriesByRange, selectDefaultRange } from './series';

function createEntry(date, set = {}) {
  return { date, sets: [createSetRecord(set)] };
}

test.each([
  ['volume', 640],
  ['maxWeight', 60],
  ['maxReps', 8],
  ['est1RM', 68],
])('combines the sessions of one date into one %s point', (metric, value) => {
  const entries = [
    createEntry('2027-01-08', { reps: 8, weightKg: 50 }),
    createEntry('2027-01-08', { reps: 4, weightKg: 60 }),
  ];

  expect(createSeries(entries, metric)).toEqual([{ date: '2027-01-08', value }]);
});

test('omits a date without weight from a weight series', () => {
  expect(createSeries([createEntry('2027-01-08')], 'maxWeight')).toEqual([]);
});

test('keeps a form score of 0', () => {
  expect(createSeries([createEntry('2027-01-08', { formScore: 0 })], 'formScore')).toMatchObject([
    { value: 0 },
  ]);
});

test('limits a month to the last 30 days', () => {
  const entries = [createEntry('2026-12-08'), createEntry('2026-12-09')];

  expect(filterEntriesByRange(entries, 'month', '2027-01-08')).toEqual([entries[1]]);
});

test.each([
  [['2027-01-08'], 'quarter'],
  [['2020-01-01', '2026-12-01', '2027-01-08'], 'quarter'],
  [['2026-06-01', '2027-01-08', '2027-01-08'], 'year'],
  [['2020-01-01'], 'all'],
])('the default range for the dates %j is %s', (dates, expectedRange) => {
  const entries = dates.map((date) => createEntry(date));

  expect(selectDefaultRange(entries, '2027-01-08')).toBe(expectedRange);
});
