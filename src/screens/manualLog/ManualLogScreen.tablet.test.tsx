import { screen, within } from '@testing-library/react-native';

import { getFieldValues, openLog } from '../../../test/manualLogScreen';
import { setUpServices } from '../../../test/renderWithServices';
import { PHONE_SIZE, resizeWindow, TABLET_SIZE } from '../../../test/resizeWindow';
import { typeText } from '../../../test/userActions';

beforeEach(async () => {
  const services = await setUpServices();
  jest.useFakeTimers();
  resizeWindow(TABLET_SIZE);
  openLog(services);
});

afterEach(() => jest.useRealTimers());

test('the sidebar shows the muscles of the logged exercises', () => {
  const sidebar = within(screen.getByTestId('sidebar'));

  expect(sidebar.getByLabelText(/^Muscles worked: .*Glutes/)).toBeOnTheScreen();
});

test('the duration keeps its text when the window narrows', async () => {
  await typeText('Duration (min)', '45');

  resizeWindow(PHONE_SIZE);

  expect(screen.queryByTestId('sidebar')).toBeNull();
  expect(getFieldValues('Duration (min)')).toEqual(['45']);
});
