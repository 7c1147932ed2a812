import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { createSession, createSetRecord } from '../../../test/createSession';
import { EmptyScreen, renderStack } from '../../../test/renderStack';
import { setUpServices } from '../../../test/renderWithServices';
import { pressLabel, typeText } from '../../../test/userActions';
import { saveSession, useHistoryStore } from '../../store/historyStore';
import { hydrateStores } from '../../store/persistence/hydration';
import { updateProfile } from '../../store/profileStore';
import { useToastStore } from '../../store/toastStore';
import { recoverWorkouts } from '../../store/workoutStore';
import { ManualLogScreen } from './ManualLogScreen';

let services;

beforeEach(async () => {
  // The list renders more rows on a timer.
  jest.useFakeTimers();
  services = await setUpServices();
});

function openLog(params = { exerciseId: 'squat' }) {
  return renderStack(
    { ManualLog: ManualLogScreen, WorkoutSummary: EmptyScreen },
    { name: 'ManualLog', params },
    services,
  );
}

async function restartApp() {
  screen.unmount();
  await hydrateStores(services.storage);
}

function getFieldValues(label) {
  return screen.getAllByLabelText(label).map((input) => input.props.value);
}

function getSessions() {
  return useHistoryStore.getState().sessions;
}

function saveSquatSession(weightsKg) {
  const sets = weightsKg.map((weightKg) => createSetRecord({ reps: 8, weightKg }));
  return saveSession(createSession({ id: 'earlier', sets }));
}

describe('typing sets', () => {
  test('a new set repeats the one above', async () => {
    openLog();
    await typeText('Weight, set 1', '50');

    await pressLabel('Add set');

    expect(getFieldValues(/^Weight/)).toEqual(['50', '50']);
  });

  test('a number fills the sets below, up to one that the user typed in', async () => {
    openLog();
    await pressLabel('Add set');
    await pressLabel('Add set');
    await typeText('Reps, set 3', '6');

    await typeText('Reps, set 1', '8');

    expect(getFieldValues(/^Reps/)).toEqual(['8', '8', '6']);
  });

  test("last time's sets are shown", async () => {
    await saveSquatSession([50]);

    openLog();

    expect(screen.getByText('8 × 50')).toBeOnTheScreen();
  });

  test("editing the first set keeps last time's different weights", async () => {
    await saveSquatSession([40, 40, 60]);
    openLog();

    await typeText('Weight, set 1', '45');

    expect(getFieldValues(/^Weight/)).toEqual(['45', '45', '60']);
  });

  test('a set without reps cannot be checked', async () => {
    openLog();

    await pressLabel('Set 1 done');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Set 1 done')).not.toBeChecked();
  });

  test('undo restores a deleted set at its position', async () => {
    await saveSquatSession([40, 50, 60]);
    openLog();
    fireEvent(screen.getByLabelText('Set 2 done'), 'accessibilityAction');

    await act(async () => useToastStore.getState().toast.action.onPress());

    expect(getFieldValues(/^Weight/)).toEqual(['40', '50', '60']);
  });
});

test('a new log of a Pro exercise needs Pro', async () => {
  openLog({ exerciseId: 'burpee' });

  expect(await screen.findByLabelText('Restore purchases')).toBeOnTheScreen();
});

describe('a log of 200 sets', () => {
  test('mounts only the first rows', async () => {
    await saveSquatSession(Array(200).fill(50));

    openLog();

    expect(getFieldValues(/^Reps/).length).toBeLessThan(25);
  });

  test('is not saved while a row that is not mounted is invalid', async () => {
    await saveSquatSession([...Array(199).fill(50), 1001]);
    openLog();

    await pressLabel('Finish');

    expect(getSessions()).toHaveLength(1);
  });
});

describe('an empty log', () => {
  test('adds a recent exercise with one tap', async () => {
    await saveSession(createSession({ sets: [createSetRecord({ exerciseId: 'crunch', reps: 14 })] }));
    openLog({});

    await pressLabel('Crunch');

    expect(getFieldValues(/^Reps/)).toEqual(['14']);
  });

  test('suggests no Pro exercise without Pro', async () => {
    await saveSession(createSession({ sets: [createSetRecord({ exerciseId: 'burpee' })] }));

    openLog({});

    expect(screen.queryByLabelText('Burpee')).toBeNull();
  });
});

describe('weight input', () => {
  async function logWeight(text) {
    openLog();
    await typeText('Reps, set 1', '8');
    await typeText('Weight, set 1', text);
    await pressLabel('Finish');
  }

  test.each(['62,5', '62.5', ' 62.5 ', '٦٢٫٥', '६२.५', '６２．５'])('%j is stored as 62.5', async (text) => {
    await logWeight(text);

    expect(getSessions()).toMatchObject([{ sets: [{ weightKg: 62.5 }] }]);
  });

  test.each([
    ['1,000', /thousands separator/],
    ['1.2.3', /one decimal point/],
    ['-5', /can't be negative/],
    ['abc', /digits only/],
    ['1001', /from 0 to 1,000/],
  ])('%j stays in the field with a message that names the cause', async (text, expectedMessage) => {
    await logWeight(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getFieldValues(/^Weight/)).toEqual([text]);
  });

  test('180 lb is still 180 lb after an unchanged save in kg', async () => {
    await updateProfile({ units: 'lb' });
    await logWeight('180');
    const [{ id: sessionId }] = getSessions();

    openLog({ sessionId });
    await pressLabel('kg');
    await pressLabel('Save');
    openLog({ sessionId });
    await pressLabel('lb');

    expect(getFieldValues(/^Weight/)).toEqual(['180']);
  });

  test('the limit follows a change of unit', async () => {
    openLog();
    await pressLabel('lb');
    await typeText('Reps, set 1', '1');
    await typeText('Weight, set 1', '1100');

    await pressLabel('Finish');

    expect(getSessions()[0].sets[0].weightKg).toBeCloseTo(498.95);
  });
});

describe('finishing', () => {
  test('a double tap gives one session', async () => {
    openLog();
    await typeText('Reps, set 1', '8');
    const finishButton = screen.getByLabelText('Finish');

    await act(async () => {
      fireEvent.press(finishButton);
      fireEvent.press(finishButton);
    });

    expect(getSessions()).toHaveLength(1);
  });

  test.each([
    ['Save all sets', 2],
    ['Save checked sets only', 1],
  ])('with one of two sets checked, %j stores %i', async (answer, expectedSetCount) => {
    openLog();
    await typeText('Reps, set 1', '8');
    await pressLabel('Set 1 done');
    await pressLabel('Add set');

    await pressLabel('Finish');
    await pressLabel(answer);

    expect(getSessions()[0].sets).toHaveLength(expectedSetCount);
  });

  test('a date before the first workout can be chosen', async () => {
    const pastDate = dayjs().subtract(1, 'month').date(15);
    openLog();
    await typeText('Reps, set 1', '8');
    await pressLabel('Date, Today');
    await pressLabel('Previous month');

    await pressLabel(new RegExp(pastDate.format('MMMM D')));
    await pressLabel('Finish');

    expect(getSessions()[0].localDate).toBe(pastDate.format('YYYY-MM-DD'));
  });

  test('a session survives a failed history write followed by a new draft', async () => {
    const { storage } = services;
    const setItem = storage.setItem.bind(storage);
    storage.setItem = (key, value) =>
      key.startsWith('history') ? Promise.reject(new Error('Storage is full')) : setItem(key, value);
    openLog();
    await typeText('Reps, set 1', '8');
    await pressLabel('Finish');
    openLog();
    await typeText('Reps, set 1', '5');

    await restartApp();
    storage.setItem = setItem;
    recoverWorkouts();

    expect(getSessions()).toMatchObject([{ sets: [{ reps: 8 }] }]);
  });

  test('the next log starts empty', async () => {
    openLog();
    await typeText('Reps, set 1', '8');
    await pressLabel('Finish');

    await restartApp();
    openLog({});

    expect(screen.getByText('What did you train?')).toBeOnTheScreen();
  });
});

describe('unsaved input', () => {
  test('closing asks first', async () => {
    openLog();
    await typeText('Reps, set 1', '8');

    await pressLabel('Close');

    expect(screen.getByText('Discard this workout?')).toBeOnTheScreen();
  });

  test('closing an untouched log does not ask', async () => {
    const navigation = openLog();

    await pressLabel('Close');

    expect(navigation.getCurrentRoute().name).toBe('Tabs');
  });

  test('survives a restart', async () => {
    openLog();
    await typeText('Reps, set 1', '8');
    await pressLabel('Add set');

    await restartApp();
    openLog({});

    expect(getFieldValues(/^Reps/)).toEqual(['8', '8']);
  });

  test('survives a restart after the session failed to be written', async () => {
    openLog();
    await typeText('Reps, set 1', '8');
    services.storage.rejectsWrites = true;
    await pressLabel('Finish');

    await restartApp();
    services.storage.rejectsWrites = false;
    openLog({});

    expect(getFieldValues(/^Reps/)).toEqual(['8']);
  });

  test('does not return after Discard', async () => {
    openLog();
    await typeText('Reps, set 1', '8');
    await pressLabel('Close');
    await pressLabel('Discard');

    openLog({});

    expect(screen.getByText('What did you train?')).toBeOnTheScreen();
  });
});
