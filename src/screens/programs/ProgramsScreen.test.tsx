import { screen } from '@testing-library/react-native';

import { renderStack } from '../../../test/renderStack';
import { setUpServices } from '../../../test/renderWithServices';
import { saveEnrollment } from '../../../test/saveEnrollment';
import { answerQuiz, pressLabel } from '../../../test/userActions';
import { useEnrollmentStore } from '../../store/enrollmentStore';
import { updateProfile } from '../../store/profileStore';
import { QuizScreen } from '../onboarding/QuizScreen';
import { ProgramDetailScreen } from './ProgramDetailScreen';
import { ProgramsScreen } from './ProgramsScreen';

const SCREENS = { Programs: ProgramsScreen, ProgramDetail: ProgramDetailScreen, Quiz: QuizScreen };

let services;

beforeEach(async () => {
  services = await setUpServices();
  await saveEnrollment({ currentDay: 3, difficultyFactor: 1.1 });
});

function openProgram(programId) {
  renderStack(SCREENS, { name: 'ProgramDetail', params: { programId } }, services);
}

function getEnrollment() {
  return useEnrollmentStore.getState().enrollment;
}

test('cancelling a switch keeps the current program', async () => {
  openProgram('core-control');
  await pressLabel('Start program');

  await pressLabel('Cancel');

  expect(getEnrollment()).toMatchObject({ programId: 'first-steps', currentDay: 3 });
});

test('a restart resets the day and the difficulty', async () => {
  openProgram('first-steps');
  await pressLabel('Restart program');

  await pressLabel('Restart');

  expect(getEnrollment()).toMatchObject({ currentDay: 0, difficultyFactor: 1 });
});

test('leaving removes the enrollment', async () => {
  openProgram('first-steps');
  await pressLabel('Leave program');

  await pressLabel('Leave');

  expect(getEnrollment()).toBeNull();
});

test('an earlier day without a session is shown as skipped', () => {
  openProgram('first-steps');

  expect(screen.getByLabelText('Day 3, Full Body A')).toHaveTextContent(/Skipped/);
});

test('an unknown programId shows a message', () => {
  openProgram('constructor');

  expect(screen.getByText('Program not found')).toBeOnTheScreen();
});

test('retaking the quiz switches to its suggestion', async () => {
  renderStack(SCREENS, { name: 'Programs' }, services);
  await pressLabel('Take the quiz');
  await answerQuiz(['Build strength', 'Beginner', '3 days a week', 'Dumbbells']);
  await pressLabel('Skip');

  await pressLabel('Start program');
  await pressLabel('Switch program');

  expect(getEnrollment()).toMatchObject({ programId: 'dumbbell-foundations', currentDay: 0 });
});

test('the quiz does not ask for a body weight that is already stored', async () => {
  await updateProfile({ weightKg: 74 });
  renderStack(SCREENS, { name: 'Quiz' }, services);

  await answerQuiz(['Build strength', 'Beginner', '3 days a week', 'Dumbbells']);

  expect(screen.getByText('Why it fits you')).toBeOnTheScreen();
});
