import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithServices, setUpServices } from '../../../test/renderWithServices';
import { useProfileStore } from '../../store/profileStore';
import { ProfileSettings } from './ProfileSettings';

function saveBodyWeight(text) {
  fireEvent.press(screen.getByLabelText(/^Body weight/));
  if (text !== undefined) fireEvent.changeText(screen.getByLabelText(/^Weight/), text);
  fireEvent.press(screen.getByLabelText('Save'));
}

beforeEach(async () => {
  renderWithServices(<ProfileSettings />, await setUpServices());
});

test('accepts a decimal comma', () => {
  saveBodyWeight('62,5');

  expect(useProfileStore.getState().weightKg).toBe(62.5);
});

test('names the limits and keeps the input when the weight is out of range', () => {
  saveBodyWeight('4');

  expect(screen.getByText('Enter a number from 20 to 400.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('4')).toBeOnTheScreen();
});

test('keeps the exact weight when it is saved unchanged in the other unit', () => {
  fireEvent.press(screen.getByLabelText('lb'));
  saveBodyWeight('180');
  const expectedWeightKg = useProfileStore.getState().weightKg;
  fireEvent.press(screen.getByLabelText('kg'));

  saveBodyWeight();

  expect(screen.getByText('81.6 kg')).toBeOnTheScreen();
  expect(useProfileStore.getState().weightKg).toBe(expectedWeightKg);
});
