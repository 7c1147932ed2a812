import { createSession, createSetRecord } from '../../../test/createSession';
import { deriveProgress, findAchievements } from './progress';

function createRepSession(localDate, reps) {
  return createSession({ localDate, sets: [createSetRecord({ reps })] });
}

function getAchievements(otherSessions, session) {
  const sessions = [...otherSessions, session];
  return findAchievements(sessions, deriveProgress(sessions), session.id);
}

test('reports the level that a session reaches', () => {
  expect(
    getAchievements([createRepSession('2027-01-04', 40)], createRepSession('2027-01-05', 10)).reachedLevel,
  ).toBe(2);
});

test('reports a beaten record', () => {
  const { records } = getAchievements(
    [createRepSession('2027-01-04', 10)],
    createRepSession('2027-01-05', 12),
  );

  expect(records).toMatchObject([{ kind: 'maxReps', value: 12, previousValue: 10 }]);
});

test('reports nothing for a repeat of an earlier session', () => {
  const achievements = getAchievements(
    [createRepSession('2027-01-04', 10)],
    createRepSession('2027-01-05', 10),
  );

  expect(achievements).toEqual({ records: [], badges: [], reachedLevel: null });
});

test('gives a past session the badge that it completes', () => {
  const otherSessions = [createRepSession('2027-01-04', 5), createRepSession('2027-01-06', 5)];

  expect(getAchievements(otherSessions, createRepSession('2027-01-05', 5)).badges).toMatchObject([
    { id: 'spark' },
  ]);
});

test('does not report a past record that a later session has beaten', () => {
  expect(
    getAchievements([createRepSession('2027-01-06', 20)], createRepSession('2027-01-05', 10)).records,
  ).toEqual([]);
});
