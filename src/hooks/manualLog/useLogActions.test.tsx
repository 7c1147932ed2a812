import { act, renderHook } from '@testing-library/react-native';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { createSession, createSetRecord } from '../../../test/createSession';
import { setUpServices } from '../../../test/renderWithServices';
import { useToastStore } from '../../store/toastStore';
import { createValuesFromSession } from './createLogValues';
import { useLogActions } from './useLogActions';

function FullLogProvider({ children }) {
  const sets = Array.from({ length: 200 }, () => createSetRecord());
  const form = useForm({ defaultValues: createValuesFromSession(createSession({ sets })) });
  return <FormProvider {...form}>{children}</FormProvider>;
}

test('set 201 is refused with a message', async () => {
  await setUpServices();
  const { result } = renderHook(
    () => ({ ...useLogActions(), rows: useWatch({ name: 'exercises.0.rows' }) }),
    { wrapper: FullLogProvider },
  );

  act(() => result.current.addRow(0));

  expect(result.current.rows).toHaveLength(200);
  expect(useToastStore.getState().toast.message).toBe('A workout can have up to 200 sets.');
});
