import { screen } from '@testing-library/react-native';

import { createSession } from '../../../test/createSession';
import { EmptyScreen, renderStack } from '../../../test/renderStack';
import { setUpServices } from '../../../test/renderWithServices';
import { saveEnrollment } from '../../../test/saveEnrollment';
import { pressLabel } from '../../../test/userActions';
import { createDateRange } from '../../domain/progress/calendar';
import { saveSession } from '../../store/historyStore';
import { HomeScreen } from './HomeScreen';

const TODAY = '2027-01-08';
const YESTERDAY = '2027-01-07';

let services;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T18:00`), advanceTimers: true });
  services = await setUpServices();
});

afterEach(() => jest.useRealTimers());

function openHome() {
  return renderStack({ Home: HomeScreen, Workout: EmptyScreen }, { name: 'Home' }, services);
}

test('shows the empty state without a program', () => {
  openHome();

  expect(screen.getByText('Take the quiz or start a free workout.')).toBeOnTheScreen();
});

test('Start opens the next program day', async () => {
  await saveEnrollment({ currentDay: 3 });
  const navigation = openHome();

  await pressLabel('Start workout');

  expect(navigation.getCurrentRoute().params.plan.program).toEqual({ programId: 'first-steps', dayIndex: 3 });
});

test('says why the difficulty changed', async () => {
  const lastAdjustment = { direction: 'down', completion: 0.6, formScore: null };
  await saveEnrollment({ difficultyFactor: 0.95, lastAdjustment });

  openHome();

  expect(screen.getByText(/You completed 60% of your last two workouts/)).toBeOnTheScreen();
});

test('offers the next program after the last day', async () => {
  await saveEnrollment({ currentDay: 8 });

  openHome();

  expect(screen.getByLabelText('Choose your next program')).toBeOnTheScreen();
});

test('explains a missed day that a freeze covered', async () => {
  for (const localDate of createDateRange('2026-12-31', '2027-01-06'))
    await saveSession(createSession({ localDate }));

  openHome();

  expect(screen.getByText(/You missed Thursday, January 7/)).toBeOnTheScreen();
});

test('the streak chip opens the streak rules', async () => {
  openHome();

  await pressLabel('Streak: 0 days');

  expect(screen.getByText(/Every 7 days you earn a freeze/)).toBeOnTheScreen();
});

describe('on a recovery day', () => {
  beforeEach(async () => {
    await saveEnrollment({ currentDay: 1, startedAt: '2027-01-01T00:00:00.000Z' });
    const program = { programId: 'first-steps', dayIndex: 0, completion: 1 };
    await saveSession(createSession({ localDate: YESTERDAY, program }));
  });

  test('says how to keep the streak', () => {
    openHome();

    expect(screen.getByText('One easy set keeps your streak going.')).toBeOnTheScreen();
  });

  test('advises rest once today has a session', async () => {
    await saveSession(createSession({ localDate: TODAY }));

    openHome();

    expect(screen.getByText('Rest is when you get stronger.')).toBeOnTheScreen();
  });
});

describe('with a session yesterday and today', () => {
  beforeEach(async () => {
    await saveSession(createSession({ localDate: YESTERDAY, calories: 80, note: 'Good depth.' }));
    await saveSession(createSession({ localDate: TODAY, calories: 120 }));
    openHome();
  });

  test("counts only today's calories", () => {
    expect(screen.getByTestId('today-calories')).toHaveTextContent('120');
  });

  test('shows the streak', () => {
    expect(screen.getByLabelText('Streak: 2 days')).toBeOnTheScreen();
  });

  test('shows the latest coaching note', () => {
    expect(screen.getByText('Good depth.')).toBeOnTheScreen();
  });
});
