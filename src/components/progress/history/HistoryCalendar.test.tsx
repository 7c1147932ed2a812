import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createSession } from '../../../../test/createSession';
import { renderWithServices, setUpServices } from '../../../../test/renderWithServices';
import { pressLabel } from '../../../../test/userActions';
import { saveSession } from '../../../store/historyStore';
import { HistoryCalendar } from './HistoryCalendar';

const onSelect = jest.fn();

beforeEach(async () => {
  const services = await setUpServices();
  await saveSession(createSession({ localDate: '2019-03-05' }));
  renderWithServices(
    <HistoryCalendar selection={{ month: '2020-06', date: null }} onSelect={onSelect} />,
    services,
  );
  await pressLabel('June 2020');
  await pressLabel('Previous year');
});

test('selects a month of an earlier year', async () => {
  await pressLabel('March 2019, 1 workout');

  expect(onSelect).toHaveBeenCalledWith({ month: '2019-03', date: null });
});

test.each(['February 2019, 0 workouts', 'Previous year'])(
  'disables %j, which precedes the first session',
  (label) => {
    expect(screen.getByLabelText(label)).toBeDisabled();
  },
);

test('announces the shown year', () => {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2019');
});
