import { screen } from '@testing-library/react-native';

import { createSession, createSetRecord } from '../../../test/createSession';
import { renderStack } from '../../../test/renderStack';
import { setUpServices } from '../../../test/renderWithServices';
import { saveSession } from '../../store/historyStore';
import { useSetVideoStore } from '../../store/setVideoStore';
import { WorkoutSummaryScreen } from './WorkoutSummaryScreen';

const SESSION_ID = 'finished';

let services;

beforeEach(async () => {
  services = await setUpServices();
});

async function openSummary(setOverrides, sessionOverrides) {
  const session = createSession({
    id: SESSION_ID,
    sets: setOverrides.map((overrides) => createSetRecord(overrides)),
    ...sessionOverrides,
  });
  await saveSession(session);
  const route = { name: 'WorkoutSummary', params: { sessionId: SESSION_ID } };
  renderStack({ WorkoutSummary: WorkoutSummaryScreen }, route, services);
}

test('averages the form of scored sets only', async () => {
  await openSummary([{ formScore: 90 }, { formScore: 80 }, { formScore: null }]);

  expect(screen.getByTestId('average-form')).toHaveTextContent('85');
});

test('shows no form score for a manual session', async () => {
  await openSummary([{ formScore: null }]);

  expect(screen.queryByTestId('average-form')).toBeNull();
});

test('names the default body weight of the calorie estimate', async () => {
  await openSummary([{}]);

  expect(screen.getByText(/Calories are estimated for 70\skg/)).toBeOnTheScreen();
});

test('omits a total that rounds to 0', async () => {
  await openSummary([{}], { calories: 0.4 });

  expect(screen.queryByText('0')).toBeNull();
});

test('labels a total of 1 in the singular', async () => {
  await openSummary([{ reps: 1 }], { durationSeconds: 70, calories: 1.2 });

  for (const label of ['Minute', 'Set', 'Rep', 'Calorie (est.)'])
    expect(screen.getByText(label)).toBeOnTheScreen();
});

test('shows a new record', async () => {
  const earlierSet = createSetRecord({ reps: 8, weightKg: 40 });
  await saveSession(createSession({ localDate: '2027-01-01', sets: [earlierSet] }));

  await openSummary([{ reps: 8, weightKg: 50 }]);

  expect(screen.getByText(/63\.3\skg/)).toBeOnTheScreen();
});

test('warns about the videos that are not saved', async () => {
  const video = { workoutId: SESSION_ID, exerciseId: 'squat', finalCount: 10 };
  useSetVideoStore.setState({
    videos: [
      { ...video, id: 'saved', isSaved: true },
      { ...video, id: 'unsaved', isSaved: false },
    ],
  });

  await openSummary([{}, {}]);

  expect(screen.getByText("Leaving deletes 1 set video that you haven't saved.")).toBeOnTheScreen();
});
