import { useEnrollmentStore } from '../src/store/enrollmentStore';

/** Enrolls in First Steps, which has 8 days. */
export function saveEnrollment(overrides = {}) {
  const enrollment = {
    programId: 'first-steps',
    currentDay: 0,
    difficultyFactor: 1,
    startedAt: '2020-01-01T00:00:00.000Z',
    ...overrides,
  };
  return useEnrollmentStore.saveState({ enrollment });
}
