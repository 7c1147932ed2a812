import { act, screen } from '@testing-library/react-native';

import { renderStack } from '../../../test/renderStack';
import { setUpServices } from '../../../test/renderWithServices';
import { pressLabel, typeText } from '../../../test/userActions';
import { RoutineList } from '../../components/routines/RoutineList';
import { saveEntitlement } from '../../store/entitlementStore';
import { saveRoutine, useRoutineStore } from '../../store/routineStore';
import { useToastStore } from '../../store/toastStore';
import { RoutineBuilderScreen } from './RoutineBuilderScreen';

const SQUAT = { exerciseId: 'squat', targetReps: 10, restSec: 60 };
const PLANK = { exerciseId: 'plank', targetSeconds: 30, restSec: 45 };

function getRoutines() {
  return useRoutineStore.getState().routines;
}

beforeEach(async () => {
  const services = await setUpServices();
  await saveEntitlement({ planId: 'lifetime', startedAtMs: 0, expiresAtMs: null, willRenew: false });
  await saveRoutine({
    id: 'legs',
    name: 'Legs',
    items: [SQUAT, SQUAT, PLANK],
    createdAt: '2027-01-01T00:00:00.000Z',
  });
  renderStack(
    { Routines: RoutineList, RoutineBuilder: RoutineBuilderScreen },
    { name: 'Routines' },
    services,
  );
  await pressLabel('Options for Legs');
});

describe('editing', () => {
  beforeEach(() => pressLabel('Edit'));

  test('saves a changed target for each of its sets', async () => {
    await typeText('Reps', '12');
    await pressLabel('Save routine');

    expect(getRoutines()).toMatchObject([
      { id: 'legs', items: [{ targetReps: 12 }, { targetReps: 12 }, PLANK] },
    ]);
  });

  test('reorders without dragging', async () => {
    await pressLabel('Options for Plank');
    await pressLabel('Move up');
    await pressLabel('Save routine');

    expect(getRoutines()[0].items).toEqual([PLANK, SQUAT, SQUAT]);
  });

  test('removes an exercise', async () => {
    await pressLabel('Options for Squat');
    await pressLabel('Remove');
    await pressLabel('Save routine');

    expect(getRoutines()[0].items).toEqual([PLANK]);
  });

  test.each([
    ['Routine name', 'x'.repeat(41), 'Use at most 40 characters.'],
    ['Reps', '1000', 'Enter a number from 1 to 999.'],
  ])('shows a message when %s is over its limit', async (label, text, expectedMessage) => {
    await typeText(label, text);
    await pressLabel('Save routine');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('asks before discarding changes', async () => {
    await typeText('Seconds', '45');
    await pressLabel('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('Duplicate adds a copy', async () => {
  await pressLabel('Duplicate');

  expect(getRoutines().map((routine) => routine.name)).toEqual(['Legs', 'Legs (copy)']);
});

test('Delete leaves a tombstone', async () => {
  await pressLabel('Delete');

  expect(useRoutineStore.getState()).toMatchObject({ routines: [], tombstones: [{ id: 'legs' }] });
});

test('undo restores a deleted routine', async () => {
  await pressLabel('Delete');

  await act(async () => useToastStore.getState().toast.action.onPress());

  expect(useRoutineStore.getState()).toMatchObject({ routines: [{ id: 'legs' }], tombstones: [] });
});
