import { createSession } from '../../test/createSession';
import { setUpServices } from '../../test/renderWithServices';
import { enrollInProgram, recordProgramSession, useEnrollmentStore } from './enrollmentStore';

beforeEach(() => setUpServices());

test("a device's first enrollment has no updatedAt, so it loses a merge", async () => {
  await enrollInProgram('first-steps');

  expect(useEnrollmentStore.getState().updatedAt).toBeNull();
});

test('training a day sets updatedAt', async () => {
  await enrollInProgram('first-steps');
  const program = { programId: 'first-steps', dayIndex: 0, completion: 1 };

  await recordProgramSession(createSession({ startedAt: new Date().toISOString(), program }));

  expect(useEnrollmentStore.getState().updatedAt).not.toBeNull();
});
