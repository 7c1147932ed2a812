import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { createSession, createSetRecord } from '../../../test/createSession';
import { getFieldValues, getSessions, openLog, saveSquatSession } from '../../../test/manualLogScreen';
import { setUpServices } from '../../../test/renderWithServices';
import { pressLabel, typeText } from '../../../test/userActions';
import { saveSession } from '../../store/historyStore';
import { hydrateStores } from '../../store/persistence/hydration';
import { useToastStore } from '../../store/toastStore';
import { recoverWorkouts } from '../../store/workoutStore';

let services;

beforeEach(async () => {
  // The list renders more rows on a timer.
  jest.useFakeTimers();
  services = await setUpServices();
});

async function restartApp() {
  screen.unmount();
  await hydrateStores(services.storage);
}

describe('typing sets', () => {
  test('a new set repeats the one above', async () => {
    openLog(services);
    await typeText('Weight, set 1', '50');

    await pressLabel('Add set');

    expect(getFieldValues(/^Weight/)).toEqual(['50', '50']);
  });

  test('a number fills the sets below, up to one that the user typed in', async () => {
    openLog(services);
    await pressLabel('Add set');
    await pressLabel('Add set');
    await typeText('Reps, set 3', '6');

    await typeText('Reps, set 1', '8');

    expect(getFieldValues(/^Reps/)).toEqual(['8', '8', '6']);
  });

  test("last time's sets are shown", async () => {
    await saveSquatSession([50]);

    openLog(services);

    expect(screen.getByText('8 × 50')).toBeOnTheScreen();
  });

  test("editing the first set keeps last time's different weights", async () => {
    await saveSquatSession([40, 40, 60]);
    openLog(services);

    await typeText('Weight, set 1', '45');

    expect(getFieldValues(/^Weight/)).toEqual(['45', '45', '60']);
  });

  test('a set without reps cannot be checked', async () => {
    openLog(services);

    await pressLabel('Set 1 done');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Set 1 done')).not.toBeChecked();
  });

  test('undo restores a deleted set at its position', async () => {
    await saveSquatSession([40, 50, 60]);
    openLog(services);
    fireEvent(screen.getByLabelText('Set 2 done'), 'accessibilityAction');

    await act(async () => useToastStore.getState().toast.action.onPress());

    expect(getFieldValues(/^Weight/)).toEqual(['40', '50', '60']);
  });
});

test('a new log of a Pro exercise needs Pro', async () => {
  openLog(services, { exerciseId: 'burpee' });

  expect(await screen.findByLabelText('Restore purchases')).toBeOnTheScreen();
});

describe('a log of 200 sets', () => {
  test('mounts only the first rows', async () => {
    await saveSquatSession(Array(200).fill(50));

    openLog(services);

    expect(getFieldValues(/^Reps/).length).toBeLessThan(25);
  });

  test('is not saved while a row that is not mounted is invalid', async () => {
    await saveSquatSession([...Array(199).fill(50), 1001]);
    openLog(services);

    await pressLabel('Finish');

    expect(getSessions()).toHaveLength(1);
  });
});

describe('an empty log', () => {
  test('adds a recent exercise with one tap', async () => {
    await saveSession(createSession({ sets: [createSetRecord({ exerciseId: 'crunch', reps: 14 })] }));
    openLog(services, {});

    await pressLabel('Crunch');

    expect(getFieldValues(/^Reps/)).toEqual(['14']);
  });

  test('suggests no Pro exercise without Pro', async () => {
    await saveSession(createSession({ sets: [createSetRecord({ exerciseId: 'burpee' })] }));

    openLog(services, {});

    expect(screen.queryByLabelText('Burpee')).toBeNull();
  });
});

describe('finishing', () => {
  test('a double tap gives one session', async () => {
    openLog(services);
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
    openLog(services);
    await typeText('Reps, set 1', '8');
    await pressLabel('Set 1 done');
    await pressLabel('Add set');

    await pressLabel('Finish');
    await pressLabel(answer);

    expect(getSessions()[0].sets).toHaveLength(expectedSetCount);
  });

  test('a date before the first workout can be chosen', async () => {
    const pastDate = dayjs().subtract(1, 'month').date(15);
    openLog(services);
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
    openLog(services);
    await typeText('Reps, set 1', '8');
    await pressLabel('Finish');
    openLog(services);
    await typeText('Reps, set 1', '5');

    await restartApp();
    storage.setItem = setItem;
    recoverWorkouts();

    expect(getSessions()).toMatchObject([{ sets: [{ reps: 8 }] }]);
  });

  test('the next log starts empty', async () => {
    openLog(services);
    await typeText('Reps, set 1', '8');
    await pressLabel('Finish');

    await restartApp();
    openLog(services, {});

    expect(screen.getByText('What did you train?')).toBeOnTheScreen();
  });
});

describe('unsaved input', () => {
  test('closing asks first', async () => {
    openLog(services);
    await typeText('Reps, set 1', '8');

    await pressLabel('Close');

    expect(screen.getByText('Discard this workout?')).toBeOnTheScreen();
  });

  test('closing an untouched log does not ask', async () => {
    const navigation = openLog(services);

    await pressLabel('Close');

    expect(navigation.getCurrentRoute().name).toBe('Tabs');
  });

  test('survives a restart', async () => {
    openLog(services);
    await typeText('Reps, set 1', '8');
    await pressLabel('Add set');

    await restartApp();
    openLog(services, {});

    expect(getFieldValues(/^Reps/)).toEqual(['8', '8']);
  });

  test('survives a restart after the session failed to be written', async () => {
    openLog(services);
    await typeText('Reps, set 1', '8');
    services.storage.rejectsWrites = true;
    await pressLabel('Finish');

    await restartApp();
    services.storage.rejectsWrites = false;
    openLog(services, {});

    expect(getFieldValues(/^Reps/)).toEqual(['8']);
  });

  test('does not return after Discard', async () => {
    openLog(services);
    await typeText('Reps, set 1', '8');
    await pressLabel('Close');
    await pressLabel('Discard');

    openLog(services, {});

    expect(screen.getByText('What did you train?')).toBeOnTheScreen();
  });
});
