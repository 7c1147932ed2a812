import { fireEvent, screen, within } from '@testing-library/react-native';

import { renderWithServices, setUpServices } from '../../../test/renderWithServices';
import { EXERCISES, getExercise } from '../../domain/exercises/catalogue';
import { ExerciseList } from './ExerciseList';

// FlashList renders only the rows that fit a measured layout.
jest.mock('@shopify/flash-list', () => {
  const { FlatList } = jest.requireActual('react-native');
  return {
    FlashList: (props) => (
      <FlatList {...props} initialNumToRender={100} maintainVisibleContentPosition={null} />
    ),
  };
});
jest.useFakeTimers();

async function renderList(onSelect = jest.fn()) {
  renderWithServices(<ExerciseList onSelect={onSelect} />, await setUpServices());
}

function getListedIds(prefix = 'exercise-row-') {
  return screen.queryAllByTestId(new RegExp(`^${prefix}`)).map((row) => row.props.testID.replace(prefix, ''));
}

function typeQuery(query) {
  fireEvent.changeText(screen.getByTestId('exercise-search'), query);
}

test('lists all 31 exercises', async () => {
  await renderList();

  expect(getListedIds()).toHaveLength(31);
});

test('a muscle query orders name, primary muscle and secondary muscle matches', async () => {
  await renderList();

  typeQuery('biceps');

  expect(getListedIds().filter((id) => ['dumbbell-row', 'hammer-curl', 'biceps-curl'].includes(id))).toEqual([
    'biceps-curl',
    'hammer-curl',
    'dumbbell-row',
  ]);
});

test('category and equipment filters combine', async () => {
  await renderList();

  fireEvent.press(screen.getByLabelText('Chest'));
  fireEvent.press(screen.getByLabelText('Dumbbells'));

  expect(getListedIds()).toEqual(['chest-press']);
});

test('the empty state clears the query and the filters', async () => {
  await renderList();
  typeQuery('zumba');
  fireEvent.press(screen.getByLabelText('Dumbbells'));

  fireEvent.press(screen.getByLabelText('Show all exercises'));

  expect(getListedIds()).toHaveLength(31);
});

test('a free user sees a lock on exactly the Pro exercises', async () => {
  await renderList();

  expect(getListedIds('exercise-lock-')).toEqual(
    EXERCISES.filter(({ proOnly }) => proOnly).map(({ id }) => id),
  );
});

test('exactly the BETA exercises have the badge', async () => {
  await renderList();

  const badgedExercises = EXERCISES.filter(({ id }) =>
    within(screen.getByTestId(`exercise-row-${id}`)).queryByText('BETA'),
  );

  expect(badgedExercises).toEqual(EXERCISES.filter(({ beta }) => beta));
});

test('pressing a row selects its exercise', async () => {
  const onSelect = jest.fn();
  await renderList(onSelect);

  fireEvent.press(screen.getByLabelText('Plank'));

  expect(onSelect).toHaveBeenCalledWith(getExercise('plank'));
});
