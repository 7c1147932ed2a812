import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { TimePickerProps } from '../../src/services/integrationServices';

export function FakeTimePicker({ time, onChange }: TimePickerProps): ReactElement {
  return <TextInput testID="time-picker" value={time} onChangeText={onChange} />;
}
