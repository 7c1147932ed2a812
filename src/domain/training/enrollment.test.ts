import { createSession, createSetRecord } from '../../../test/createSession';
import { advanceEnrollment, selectTodayWorkout } from './enrollment';

const ENROLLMENT = {
  programId: 'everyday-fit',
  currentDay: 0,
  difficultyFactor: 1,
  startedAt: '2027-01-01T00:00:00.000Z',
};

function createDaySession(dayIndex, localDate, programId = ENROLLMENT.programId) {
  return createSession({
    localDate,
    program: { programId, dayIndex, completion: 1 },
    sets: [createSetRecord({ formScore: 90 })],
  });
}

describe('advanceEnrollment', () => {
  test('moves to the day after the trained one', () => {
    expect(advanceEnrollment(ENROLLMENT, createDaySession(2, '2027-01-04'), []).currentDay).toBe(3);
  });

  test('keeps the current day when an earlier one is repeated', () => {
    const enrollment = { ...ENROLLMENT, currentDay: 5 };

    expect(advanceEnrollment(enrollment, createDaySession(1, '2027-01-04'), []).currentDay).toBe(5);
  });

  test('adapts once when the same session is recorded twice', () => {
    const history = [createDaySession(0, '2027-01-04'), createDaySession(1, '2027-01-06')];

    const recordedOnce = advanceEnrollment(ENROLLMENT, history[1], history);

    expect(advanceEnrollment(recordedOnce, history[1], history).difficultyFactor).toBe(1.05);
  });

  test('counts a session that is already in the history once', () => {
    const session = createDaySession(0, '2027-01-04');

    expect(advanceEnrollment(ENROLLMENT, session, [session]).difficultyFactor).toBe(1);
  });

  test('does not adapt to sessions from before a restart', () => {
    const history = [createDaySession(7, '2026-12-20')];

    expect(advanceEnrollment(ENROLLMENT, createDaySession(0, '2027-01-04'), history).difficultyFactor).toBe(
      1,
    );
  });

  test('ignores a session of another program', () => {
    expect(advanceEnrollment(ENROLLMENT, createDaySession(0, '2027-01-04', 'core-360'), [])).toBe(ENROLLMENT);
  });
});

describe('selectTodayWorkout', () => {
  test.each([
    ['2027-01-04', 'trainedToday'],
    ['2027-01-05', 'restDay'],
    ['2027-01-06', 'due'],
  ])('a 3-day program trained on 2027-01-04 has on %s the status %s', (today, expectedStatus) => {
    const sessions = [createDaySession(0, '2027-01-04')];

    expect(selectTodayWorkout(ENROLLMENT, sessions, today).status).toBe(expectedStatus);
  });

  test.each([
    [3, 'due'],
    [4, 'restDay'],
  ])('a 4-day program has after %i consecutive days the status %s', (dayCount, expectedStatus) => {
    const enrollment = { ...ENROLLMENT, programId: 'sweat-circuit' };
    const sessions = Array.from({ length: dayCount }, (_, index) =>
      createDaySession(index, `2027-01-0${index + 1}`, 'sweat-circuit'),
    );

    expect(selectTodayWorkout(enrollment, sessions, `2027-01-0${dayCount + 1}`).status).toBe(expectedStatus);
  });

  test('scales the plan by the difficulty factor', () => {
    const { plan } = selectTodayWorkout({ ...ENROLLMENT, difficultyFactor: 1.2 }, [], '2027-01-04');

    expect(plan.items[1]).toMatchObject({ exerciseId: 'squat', targetReps: 12 });
  });

  test('is null after the last day', () => {
    expect(selectTodayWorkout({ ...ENROLLMENT, currentDay: 12 }, [], '2027-01-04')).toBeNull();
  });

  test('is null for an unknown program', () => {
    expect(selectTodayWorkout({ ...ENROLLMENT, programId: 'unknown' }, [], '2027-01-04')).toBeNull();
  });
});
