import { act, screen } from '@testing-library/react-native';

import { renderWithServices, setUpServices } from '../../../test/renderWithServices';
import { showToast } from '../../store/toastStore';
import { AppNotices } from './AppNotices';

const UNDO_TOAST = { message: 'Set removed.', action: { label: 'Undo', onPress: jest.fn() } };

let services;

beforeEach(async () => {
  services = await setUpServices();
  jest.useFakeTimers();
  renderWithServices(<AppNotices />, services);
});

afterEach(() => jest.useRealTimers());

function advanceSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

test.each([
  { hasScreenReader: false, expectedSeconds: 6 },
  { hasScreenReader: true, expectedSeconds: 60 },
])(
  'a toast with an action lasts $expectedSeconds s when hasScreenReader is $hasScreenReader',
  async ({ hasScreenReader, expectedSeconds }) => {
    services.screenReader.isRunning = hasScreenReader;
    act(() => showToast(UNDO_TOAST));

    await advanceSeconds(expectedSeconds - 1);
    expect(screen.getByText('Undo')).toBeOnTheScreen();
    await advanceSeconds(1);
    expect(screen.queryByText('Undo')).toBeNull();
  },
);

test('a screen reader does not extend a toast without an action', async () => {
  services.screenReader.isRunning = true;
  act(() => showToast({ message: 'Routine saved.' }));

  await advanceSeconds(6);

  expect(screen.queryByText('Routine saved.')).toBeNull();
});
