import { createSession, createSetRecord } from '../../../test/createSession';
import { EXERCISES } from '../exercises/catalogue';
import { createDateRange } from './calendar';
import { deriveProgress } from './progress';

function getBadge(sessions, badgeId) {
  return deriveProgress(sessions).badges.find(({ id }) => id === badgeId);
}

test.each([
  ['clean-set', { formScore: 89 }, { formScore: 90 }],
  ['warmed-up', { reps: 249 }, { reps: 250 }],
  ['steady', { seconds: 29 }, { seconds: 30 }],
  ['lifter', { reps: 10, weightKg: 99 }, { reps: 10, weightKg: 100 }],
])('awards %s exactly at its target', (badgeId, setBelowTarget, setAtTarget) => {
  const earnedDates = [setBelowTarget, setAtTarget].map(
    (set) =>
      getBadge([createSession({ localDate: '2027-01-08', sets: [createSetRecord(set)] })], badgeId)
        .earnedDate,
  );

  expect(earnedDates).toEqual([null, '2027-01-08']);
});

test('reports the progress toward a locked badge', () => {
  expect(getBadge([createSession(), createSession()], 'regular')).toMatchObject({
    value: 2,
    target: 25,
    earnedDate: null,
  });
});

test('keeps a streak badge after the streak ends', () => {
  const sessions = [...createDateRange('2027-01-01', '2027-01-03'), '2027-02-01'].map((localDate) =>
    createSession({ localDate }),
  );

  expect(getBadge(sessions, 'spark').earnedDate).toBe('2027-01-03');
});

test('counts only Saturday and Sunday as the weekend', () => {
  const sessions = createDateRange('2027-01-04', '2027-01-11').map((localDate) =>
    createSession({ localDate }),
  );

  expect(getBadge(sessions, 'weekender').value).toBe(2);
});

test('does not count a first record as a beaten one', () => {
  expect(getBadge([createSession()], 'new-best').value).toBe(0);
});

test('awards the last variety badge for the free exercises alone', () => {
  const sets = EXERCISES.filter(({ proOnly }) => !proOnly).map(({ id }) =>
    createSetRecord({ exerciseId: id }),
  );

  expect(getBadge([createSession({ sets })], 'all-rounder').earnedDate).not.toBeNull();
});
