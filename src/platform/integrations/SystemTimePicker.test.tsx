import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SystemTimePicker } from './SystemTimePicker';

jest.mock('@expo/ui/community/datetime-picker', () => ({ DateTimePicker: () => null }));

test('reports the picked local time as HH:mm', () => {
  const onChange = jest.fn();
  render(<SystemTimePicker time="18:00" onChange={onChange} />);

  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2024, 0, 15, 7, 5));

  expect(onChange).toHaveBeenCalledWith('07:05');
});

test('passes a changed time to the iOS wheel but not to the Android dial', () => {
  render(<SystemTimePicker time="18:00" onChange={jest.fn()} />);

  screen.rerender(<SystemTimePicker time="07:00" onChange={jest.fn()} />);

  const { value } = screen.UNSAFE_getByType(DateTimePicker).props;
  expect(value.getHours()).toBe(Platform.select({ ios: 7, android: 18 }));
});
